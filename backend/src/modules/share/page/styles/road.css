.curviness {
  display: flex;
  gap: 8px;
  align-items: baseline;
}
.bars {
  display: flex;
  gap: 2px;
  align-items: baseline;
  width: 20px;
}
.bars i {
  flex: 1;
  height: 16px;
  border-radius: 2px;
  background: var(--border);
}
.bars i:nth-child(1) {
  height: 7px;
}
.bars i:nth-child(2) {
  height: 10px;
}
.bars i:nth-child(3) {
  height: 13px;
}
.bars .on {
  background: var(--primary);
}
.road li {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  font-size: 0.9375rem;
}
.road .icon {
  color: var(--caution);
}
.road .clear .icon {
  color: var(--success);
}
.road .closed,
.road .closed .icon {
  color: var(--dangerText);
  font-weight: 600;
}
.key {
  align-items: center;
}
.key i {
  width: 20px;
  height: 12px;
  padding: 2px 0;
  border-block: 2px solid var(--caution);
  background: var(--primary) content-box;
}
