/** Returns the page's query parameter `name`, if it is one of `states`. */
export function getSimulatedState<State extends string>(
  name: string,
  states: State[],
): State | undefined {
  const parameter = new URLSearchParams(window.location.search).get(name);
  return states.find(state => state === parameter);
}
