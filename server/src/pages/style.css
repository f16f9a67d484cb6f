:root {
  color-scheme: light dark;
  --page: #f3efe8;
  --card: #ffffff;
  --ink: #1b1610;
  --ink-soft: #453c30;
  --action: #33291b;
  --on-action: #fbf6ec;
  --danger: #a32b17;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0907;
    --card: #221d17;
    --ink: #f4eee4;
    --ink-soft: #c4baab;
    --action: #e6d3b0;
    --on-action: #1a140b;
    --danger: #f08d79;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 28rem;
  margin: auto;
  padding: 48px 16px;
  background: var(--page);
  color: var(--ink);
  font:
    500 1rem/1.45 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 32px;
  font-size: 1.25rem;
  font-weight: 700;
}

main,
form {
  display: grid;
  gap: 16px;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
}

h2 {
  margin: 8px 0 4px;
  font-size: 1.0625rem;
}

p,
label,
a {
  color: var(--ink-soft);
}

a {
  padding: 12px 0;
  text-align: center;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 8px 12px;
  border: 1.5px solid transparent;
  border-radius: 12px;
  font: inherit;
  font-size: 1rem;
}

input {
  background: var(--card);
  color: var(--ink);
  font-weight: 500;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

[role='alert'] {
  color: var(--danger);
}

button {
  background: var(--action);
  color: var(--on-action);
  font-weight: 600;
  cursor: pointer;
}

button.danger {
  background: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--ink-soft);
  outline-offset: 2px;
}
