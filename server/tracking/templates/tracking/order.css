:root{--background:#f6f8fc;--surface:#fff;--raised:#e8edf5;--border:#dfe5f0;--text:#0f172a;--muted:#56657c;--primary:#4338ca;--primary-tint:#ebecfe;--success:#04724f;--success-tint:#ddf6eb}

@media (prefers-color-scheme:dark){:root{--background:#0f172a;--surface:#1e293b;--raised:#2b394f;--border:#334155;--text:#f1f5f9;--muted:#a3b1c6;--primary:#b4bcff;--primary-tint:#2a3162;--success:#4adea5;--success-tint:#153f3f}}

.primary{--accent:var(--primary);--tint:var(--primary-tint)}

.success{--accent:var(--success);--tint:var(--success-tint)}

.neutral{--accent:var(--muted);--tint:var(--raised)}

*{box-sizing:border-box;margin:0;padding:0}

body{max-width:28rem;margin:0 auto;padding:1.5rem 1rem;background:var(--background);color:var(--text);font:500 1rem/1.45 system-ui,sans-serif}

header{display:flex;align-items:center;gap:.75rem;margin-bottom:1.25rem;font-size:1.125rem;font-weight:800;overflow-wrap:anywhere}

header svg{flex:none;width:2.5rem}

section{padding:2rem 1.5rem;border:1px solid var(--border);border-radius:1.75rem;background:var(--surface);text-align:center}

h1{margin:.75rem 0 .375rem;font-size:1.625rem;font-weight:800;letter-spacing:-.02em;line-height:1.2}

p{color:var(--muted)}

.order{margin-bottom:1.75rem;padding-bottom:1.5rem;border-bottom:2px dashed var(--border)}

.label{font-size:.8125rem;font-weight:700;letter-spacing:.08em;text-transform:uppercase}

.number{color:var(--text);font-size:4rem;font-weight:800;letter-spacing:-.03em;line-height:1.1}

.icon{width:5.5rem;padding:1.375rem;border-radius:1.625rem;background:var(--tint);fill:none;stroke:var(--accent);stroke-linecap:round;stroke-linejoin:round;stroke-width:2}

.pickup{display:inline-block;margin-top:1rem;padding:.5rem 1rem;border-radius:.875rem;background:var(--tint);color:var(--accent);font-weight:700;text-wrap:balance}

.steps ol{display:flex;gap:.375rem;margin-top:1.75rem;list-style:none}

.steps li{flex:1;color:var(--muted);font-size:.8125rem}

.steps li::before{display:block;height:.5rem;margin-bottom:.5rem;border-radius:.25rem;background:var(--raised);content:''}

.steps .reached{color:var(--accent);font-weight:700}

.steps .reached::before{background:var(--accent)}

.note{margin-top:1rem;font-size:.875rem;text-align:center}
