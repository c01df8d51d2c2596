.panel {
  --card: light-dark(#ffffff, #201d1b);
  --control: light-dark(#f3f0eb, #2b2724);
  --secondary-text: light-dark(#665e57, #ada6a0);
  --primary: light-dark(#c25400, #f58a1f);
  --bold-font: Inter_700Bold, system-ui, sans-serif;

  display: grid;
  flex: 0 0 320px;
  grid-template-columns: 100%;
  gap: 10px;
  max-height: calc(100vh - 26px);
  overflow-y: auto;
  scrollbar-width: thin;
  color: light-dark(#1c1917, #fafaf9);
  font:
    14px/1.4 Inter_500Medium,
    system-ui,
    sans-serif;
  font-synthesis: none;
}

.panel header {
  padding: 0 4px 6px;
}

.panel :is(h1, h2, p, pre) {
  margin: 0;
}

.panel h1 {
  font: bold 22px/1.5 var(--bold-font);
}

.panel h2 {
  font: bold 14px var(--bold-font);
}

.panel :is(p, time) {
  color: var(--secondary-text);
  font-size: 13px;
}

.panel button,
.panel ::file-selector-button {
  min-height: 36px;
  padding: 0 10px;
  border: 0;
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:hover {
  filter: brightness(0.96);
}

.panel .panel-primary {
  background: var(--primary);
  color: light-dark(#ffffff, #1c1917);
}

.panel [aria-pressed='true'] {
  background: light-dark(#fdeedf, #3d2814);
  color: light-dark(#a84600, #ffad5c);
  box-shadow: inset 0 0 0 1.5px #ea7600;
}

.panel [type='file'] {
  width: 112px;
  font: inherit;
}

.panel ::file-selector-button {
  width: 100%;
}

.panel [role='switch'] {
  width: 40px;
  height: 24px;
  margin: 0;
  appearance: none;
  border-radius: 12px;
  background: radial-gradient(circle, #ffffff 9px, transparent 10px) left / 24px no-repeat
    light-dark(#d6d0c9, #57504a);
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: #ea7600;
  background-position: right;
}

.panel-section {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  padding: 16px;
  border-radius: 22px;
  background: var(--card);
}

.panel-row,
.panel-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.panel-actions button {
  flex: auto;
}

.panel-list {
  display: grid;
  grid-auto-rows: max-content;
  gap: 6px;
  max-height: 140px;
  overflow-y: auto;
}

.panel .panel-list button {
  display: grid;
  padding: 8px 12px;
  text-align: left;
}
