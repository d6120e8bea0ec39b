.road li small {
  display: block;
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
