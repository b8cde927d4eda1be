html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: radial-gradient(var(--grid) 1px, transparent 1.5px) 0 0 / 18px 18px var(--ground);
  font:
    600 var(--fontSize) / 1.2 Inter,
    'Noto Sans CJK SC',
    system-ui,
    sans-serif;
  outline: none;
  -webkit-user-select: none;
  user-select: none;
}

.attribution {
  position: absolute;
  bottom: 18px;
  left: 14px;
  z-index: 1000;
  background: var(--ground);
  color: var(--secondaryText);
}

.fence {
  fill: var(--compound);
  stroke: var(--primary);
  stroke-width: 2;
  stroke-dasharray: 7 6;
}

.fence.invalid {
  stroke: var(--error);
}

#map .leaflet-control-scale-line {
  border-color: var(--secondaryText);
  background: var(--ground);
  color: var(--secondaryText);
  font-size: 12px;
  text-shadow: none;
}

.vertex {
  width: 26px;
  border: 2px solid var(--primary);
  border-radius: 50%;
  background: var(--surface);
  color: var(--text);
  line-height: 26px;
  text-align: center;
}

.accuracy {
  fill: var(--ownPosition);
  fill-opacity: 0.16;
  stroke: none;
}

.leaflet-marker-icon.anchor,
.building,
.pin {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  white-space: nowrap;
}

/* A building has coordinates but no outline, so each gets a typical footprint. */
.building {
  width: calc(52 * var(--meter));
  height: calc(26 * var(--meter));
  border-radius: calc(5 * var(--meter));
  background: var(--surface);
  box-shadow: 0 calc(3 * var(--meter)) 0 var(--shadow);
  color: var(--secondaryText);
  font-size: min(var(--fontSize), 26 * var(--meter));
}

.pin {
  position: relative;
  border: 2px solid var(--onAlarm);
  border-radius: 50%;
  box-shadow: 0 2px 6px var(--shadow);
}

.pin svg {
  width: 66%;
  height: 66%;
  fill: currentColor;
  fill-rule: evenodd;
}

.gate {
  width: 22px;
  height: 22px;
  border-color: var(--surface);
  background: var(--primary);
  color: var(--onPrimary);
}

.pin span {
  position: absolute;
  padding: 0 4px;
  border-radius: 5px;
  background: var(--ground);
  color: var(--text);
}

.pin .below {
  top: calc(100% + 4px);
}

.pin .above {
  bottom: calc(100% + 4px);
}

.pin .right {
  left: calc(100% + 4px);
}

.pin .left {
  right: calc(100% + 4px);
}

/* Screen readers still reach it. */
.pin .hidden {
  opacity: 0;
}

.own-position {
  width: 14px;
  height: 14px;
  border-width: 3px;
  background: var(--ownPosition);
}

.alarm {
  width: 32px;
  height: 32px;
  border-width: 3px;
  background: var(--alarm);
  color: var(--onAlarm);
}

.urgent::before {
  content: '';
  position: absolute;
  top: -22px;
  left: -22px;
  z-index: -1;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  background: var(--alarm);
  opacity: 0.22;
  animation: pulse 0.9s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    transform: scale(0.7);
  }
}

@media (prefers-reduced-motion: reduce) {
  .urgent::before {
    animation: none;
  }
}
