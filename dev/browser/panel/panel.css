/* The variables are the app's colors and fonts (useThemeVariables.js). */
.dev-desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: var(--soft);
}

.dev-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  background: var(--background);
  box-shadow:
    0 0 0 1px var(--line),
    0 12px 40px rgb(0 0 0 / 18%);
}

.dev-handle {
  position: fixed;
  top: 38%;
  right: 0;
  z-index: 10000;
  width: 14px;
  height: 56px;
  padding: 18px 5px 18px 6px;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: var(--muted);
  opacity: 0.6;
  cursor: pointer;
}

.dev-handle::before {
  content: '';
  display: block;
  height: 20px;
  border-radius: 2px;
  background: var(--background);
}

.dev-drawer {
  box-sizing: border-box;
  height: 100%;
  max-height: none;
  max-width: calc(100% - 16px);
  margin: 0 0 0 auto;
  padding: 0 16px;
  border: 0;
  background: var(--soft);
}

.dev-drawer::backdrop {
  background: rgb(0 0 0 / 45%);
}

.dev-panel {
  box-sizing: border-box;
  width: 290px;
  max-width: 100%;
  max-height: 100%;
  padding: 16px 0;
  overflow-y: auto;
  color: var(--ink);
  font:
    14px/20px var(--regular),
    sans-serif;
}

.dev-panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.dev-panel h1 {
  margin: 0;
  font: 22px/28px var(--title);
}

.dev-panel button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-family: var(--strong);
  cursor: pointer;
}

.dev-panel p {
  margin: 0;
  color: var(--muted);
  font-size: 13px;
  line-height: 18px;
}

.dev-panel fieldset {
  min-width: 0;
  margin: 12px 0 0;
  padding: 0;
  border: 0;
}

.dev-panel fieldset p {
  margin-top: 8px;
}

.dev-panel [role='alert'] {
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--noticeGround);
  color: var(--notice);
}

.dev-panel legend {
  margin-bottom: 4px;
  padding: 0;
  color: var(--muted);
  font-size: 13px;
  font-family: var(--strong);
}

.dev-card {
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
}

.dev-card label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  box-sizing: border-box;
  min-height: 44px;
  cursor: pointer;
}

.dev-card label + label {
  border-top: 1px solid var(--line);
}

.dev-card label:has(:disabled) {
  color: var(--muted);
  cursor: default;
}

.dev-card input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
  cursor: inherit;
}

.dev-card input:disabled {
  opacity: 0.35;
}

.dev-card [role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, var(--card) 8px, transparent 8.5px) left / 22px no-repeat var(--muted);
  transition: background 120ms;
}

.dev-card [role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.dev-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  color: var(--accent);
}

.dev-row + .dev-row {
  border-top: 1px solid var(--line);
}

.dev-row button {
  padding: 0;
}

.dev-row button:disabled {
  color: var(--muted);
}

.dev-row input {
  width: 96px;
  padding: 6px 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: none;
  font: inherit;
  cursor: text;
}

.dev-screen {
  position: relative;
  display: flex;
}

.dev-banners {
  position: absolute;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  gap: 8px;
}

.dev-banner {
  display: grid;
  grid-template-columns: 1fr 44px;
  border: 1px solid var(--line);
  border-radius: 18px;
  background: var(--card);
  box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
}

.dev-banner > * {
  padding: 12px 14px;
  border: 0;
  background: none;
  color: var(--ink);
  font:
    14px/19px var(--regular),
    sans-serif;
  text-align: left;
  text-decoration: none;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.dev-banner strong {
  display: block;
  font-family: var(--strong);
  font-weight: normal;
}
