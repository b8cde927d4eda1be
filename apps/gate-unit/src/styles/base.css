/* Every size is in rem, which follows the panel's shorter edge. */
:root {
  --hero: linear-gradient(150deg, #0f7059, #073a30);
  --container: rgb(255 255 255 / 12%);
  --accent: #b6f2d3;
  --on-accent: #06281f;
  --alarm: #c62828;
  font:
    2.9vmin/1.3 Inter,
    Roboto,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  font-variant-numeric: tabular-nums;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  height: 100vh;
  overflow: hidden;
  background: var(--hero);
  color: #ffffff;
  touch-action: manipulation;
  user-select: none;
}

button {
  border: 0;
  border-radius: 1rem;
  padding: 0.4rem;
  background: var(--container);
  color: inherit;
  font: inherit;
  font-weight: 600;
}

button:active {
  filter: brightness(1.25);
}

button:disabled {
  opacity: 0.4;
}

button.accent {
  background: var(--accent);
  color: var(--on-accent);
}

button.round {
  flex: none;
  width: 3.4rem;
  height: 3.4rem;
  border-radius: 50%;
  font-size: 1.6rem;
}

.icon {
  width: 1.3em;
  height: 1.3em;
  fill: currentColor;
  vertical-align: middle;
}

.label {
  display: block;
}

.label small {
  display: block;
  font-size: max(0.58em, 0.75rem);
  font-weight: 500;
}

.banner {
  padding: 0.6rem 1rem;
  border-radius: 1rem;
  background: var(--container);
  font-size: 1.1rem;
  font-weight: 600;
  text-align: center;
}

.warning {
  background: #fff0d2;
  color: #6b4000;
}

.overlay {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 1.6rem;
  padding: 2rem;
  font-size: 1.6rem;
  text-align: center;
}

.overlay h2 {
  font-size: 3.4rem;
}

.overlay > .icon {
  width: 10rem;
  height: 10rem;
  padding: 2rem;
  border-radius: 50%;
  background: rgb(0 0 0 / 12%);
}

.overlay.progress {
  background: var(--hero);
}

.overlay.progress > .icon {
  animation: spin 1s linear infinite;
}

.overlay.success {
  background: var(--accent);
  color: var(--on-accent);
}

.overlay.failure {
  background: var(--alarm);
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
