/** The settings that connect the server to the fake gateway. Both processes read them. */
export function buildGatewayEnvironment(gatewayUrl: string): NodeJS.ProcessEnv {
  return {
    PAYMENT_GATEWAY_URL: gatewayUrl,
    PAYMENT_GATEWAY_API_KEY: 'development-only-api-key',
    PAYMENT_WEBHOOK_SECRET: 'development-only-webhook-secret',
  };
}

export function buildGatewayCommand(apiUrl: string): string[] {
  return [
    'python',
    '-m',
    'fake_gateway',
    `--webhook-url=${apiUrl}/payments/webhook`,
  ];
}
