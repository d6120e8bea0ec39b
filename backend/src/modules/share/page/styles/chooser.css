.chooser {
  padding-bottom: 4px;
}
.chooser h2 {
  margin-bottom: 2px;
}
details + details {
  border-top: 1px solid var(--field);
}
summary {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 48px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: "";
  flex: none;
  width: 9px;
  height: 9px;
  margin: -4px 4px 0 auto;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] summary::after {
  margin-top: 4px;
  rotate: 225deg;
}
summary .icon {
  color: var(--primary);
}
details p {
  margin-bottom: 12px;
  font-size: 0.9375rem;
}
.links {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.links .button:has(small) {
  flex-wrap: wrap;
  gap: 0 8px;
  justify-content: space-between;
  text-align: left;
}
.links small {
  min-width: 0;
}
