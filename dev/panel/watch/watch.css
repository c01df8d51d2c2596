.watch {
  --tone: #ffad5c;

  display: flex;
  flex-direction: column;
  justify-self: center;
  gap: 5px;
  width: 182px;
  height: 218px;
  padding: 12px 8px;
  overflow-y: auto;
  scrollbar-width: none;
  border: 7px solid #000000;
  border-radius: 46px;
  outline: 3px solid #57504a;
  background: #000000 linear-gradient(215deg, #4a2c0b, #000000 50%) no-repeat;
  color: #fafaf9;
  color-scheme: dark;
  font-size: 12px;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.watch > * {
  flex: none;
}

.watch [data-tone='empty'] {
  --tone: #ada6a0;
}
.watch [data-tone='draft'] {
  --tone: #fbc94d;
}
.watch [data-tone='checked'] {
  --tone: #5edca8;
}
.watch [data-tone='leave'] {
  --tone: #8dbff7;
}
.watch [data-tone='recovery'] {
  --tone: #c4a8f7;
}

.watch :is(h3, strong) {
  font: bold 14px/1.3 var(--bold-font);
}

.watch h3 {
  margin: 0 10px;
  color: var(--tone);
}

.watch h4 {
  margin: 2px 8px 0;
}

.watch :is(h4, small) {
  display: block;
  color: var(--secondary-text);
  font-size: 11px;
}

.watch-summary,
.watch-item {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 8px;
}

.watch .watch-item {
  padding: 7px 8px;
  text-align: left;
}

.watch .watch-replace {
  color: #fda4af;
}

.watch-icon,
.watch-status {
  display: inline-grid;
  place-items: center;
  border-radius: 10px;
  background: color-mix(in srgb, var(--tone) 18%, transparent);
  color: var(--tone);
}

.watch-icon {
  width: 28px;
  height: 28px;
}

.watch-status {
  margin-bottom: 4px;
  padding: 2px 9px;
  font-family: var(--bold-font);
}

.watch-notice {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto 6px;
  text-align: center;
}

.watch-ring {
  width: 70px;
}

.watch-ring text {
  fill: currentColor;
  font: bold 12px var(--bold-font);
  text-anchor: middle;
  dominant-baseline: central;
}

.watch-ticks {
  stroke: #ada6a099;
  stroke-width: 3;
  stroke-dasharray: 0.2 0.8;
}

.watch-track {
  stroke: #38332f;
}
