.map {
  overflow: hidden;
  padding: 0;
}
.map img {
  display: block;
  width: 100%;
  height: auto;
  background: var(--field);
}
.canceled img {
  filter: grayscale(1);
}
.character {
  padding: 10px 16px;
  font-size: 0.9375rem;
}
@media print {
  .character {
    padding: 0.3rem 0 0;
  }
}
.explore {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 44px;
  border-top: 1px solid var(--border);
  color: var(--deep);
  font-size: 0.9375rem;
  font-weight: 600;
}
.map :focus-visible {
  outline-offset: -3px;
}
.live {
  height: 70vh;
}
.map .live .maplibregl-ctrl-group button {
  width: 44px;
  height: 44px;
}
.tiles:not(:empty) {
  position: absolute;
  inset: 10px 64px auto 10px;
  z-index: 3;
  padding: 2px 12px;
  border: 1px solid var(--caution);
  border-radius: 8px;
  background: var(--cautionTint);
  color: var(--cautionText);
  font:
    0.875rem/1.3 system-ui,
    sans-serif;
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.tiles button {
  flex: none;
  min-height: 44px;
  color: var(--deep);
  font-weight: 700;
}
@media screen {
  .map:has(.live) picture {
    display: none;
  }
}
