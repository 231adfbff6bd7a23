* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: var(--color-mapLand);
  color: var(--color-foreground);
  font:
    500 1rem/1.375 Text,
    system-ui,
    sans-serif;
}

header {
  position: absolute;
  z-index: 1;
  inset: calc(env(safe-area-inset-top) + var(--spacing-stack)) var(--spacing-stack) auto;
  display: flex;
  justify-content: space-between;
  pointer-events: none;
}

.pill {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--color-border);
  border-radius: 999px;
  background: var(--color-surface);
  color: inherit;
  box-shadow: 0 4px 14px rgb(23 21 15 / 16%);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 800;
  pointer-events: auto;
}
button.pill {
  cursor: pointer;
}
button.pill:active {
  opacity: 0.6;
}
.logo {
  font-size: 24px;
  letter-spacing: -0.6px;
}
.logo svg,
.star {
  fill: var(--color-accent);
  stroke: var(--color-accent);
  stroke-linejoin: round;
}

.sheet {
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: var(--spacing-stack);
  max-height: 65%;
  overflow-y: auto;
  padding: 22px var(--spacing-screen) calc(env(safe-area-inset-bottom) + 22px);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--color-background);
  box-shadow: 0 -8px 28px rgb(23 21 15 / 14%);
}

h1 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.27;
  letter-spacing: -0.4px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.grow {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.muted {
  color: var(--color-foregroundMuted);
}
.caption {
  font-size: 0.875rem;
}
.name {
  font-weight: 800;
}
.star {
  width: 14px;
  height: 14px;
  vertical-align: -2px;
}

.label,
.eta b,
.plate {
  font-family: Figures, ui-monospace, monospace;
  font-weight: 700;
}
.label {
  color: var(--color-foregroundMuted);
  font-size: 0.75rem;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.eta {
  min-width: 64px;
  padding: 6px 12px 8px;
  border-radius: var(--radius-button);
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font-size: 0.75rem;
  font-weight: 800;
  text-align: center;
}
.eta b {
  display: block;
  font-size: 1.75rem;
  line-height: 1.15;
}

.notice {
  padding: 12px 14px;
  border-radius: var(--radius-input);
  background: var(--color-warningMuted);
  color: var(--color-warning);
  font-size: 0.875rem;
  font-weight: 800;
}

.card {
  padding: 14px 16px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
.skeleton {
  flex: none;
  height: 82px;
  border-radius: var(--radius-card);
  background: var(--color-surfaceMuted);
}

.avatar {
  display: grid;
  place-items: center;
  flex: none;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--color-foreground);
  color: var(--color-background);
  font-weight: 800;
}

.plate {
  padding: 4px 10px;
  border: 2px solid;
  border-radius: 8px;
  font-size: 1.125rem;
  white-space: nowrap;
}

@media (min-width: 720px) {
  body {
    flex-direction: row-reverse;
  }
  .sheet {
    width: 400px;
    max-height: none;
    padding: 96px 24px 24px;
    border-radius: 0;
  }
  header {
    z-index: 2;
  }
}
