.kiosk {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  height: 100%;
  padding: 1.4rem;
}

.kiosk > footer {
  font-size: 0.85rem;
  text-align: center;
}

.viewfinder > .notice {
  position: relative;
  align-self: stretch;
  margin-bottom: -1rem;
  padding: 0.4rem 1rem;
  background: rgb(6 20 16 / 78%);
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.7rem;
  font-size: 0.95rem;
  font-weight: 600;
}

.notice > .icon {
  flex: none;
  font-size: 1.3rem;
}

.site-header {
  display: flex;
  justify-content: space-between;
  gap: 1rem;
}

.site-header > * {
  font-size: 1.9rem;
  font-weight: 700;
}

.site-header time {
  text-align: right;
}

.start {
  display: flex;
  flex: 1;
  gap: 1rem;
  min-height: 0;
}

.start nav {
  display: flex;
  flex: 0 0 28%;
  flex-direction: column;
  gap: 1rem;
}

.start nav button {
  flex: 1;
  min-height: 0;
  padding-block: 0;
  border-radius: 1.4rem;
  font-size: 1.5rem;
}

.start nav .icon {
  margin-bottom: 0.4rem;
  font-size: 2.2rem;
}

/* A banner leaves the stacked buttons no height for their icons. */
@media (orientation: landscape) {
  .banner + .start nav .icon {
    display: none;
  }
}

@media (orientation: portrait) {
  .start {
    flex-direction: column;
  }

  .start nav {
    flex-basis: 9.5rem;
    flex-direction: row;
  }
}

.viewfinder {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 1rem;
  padding-block: 1rem;
  overflow: hidden;
  border-radius: 1.6rem;
  background: #06281f;
}

.viewfinder video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}

.viewfinder .target {
  position: relative;
  display: grid;
  place-content: center;
  height: 14rem;
  min-height: 0;
  aspect-ratio: 1;
  margin-top: auto;
  border: 0.22rem solid var(--accent);
  border-radius: 1.6rem;
  box-shadow: 0 0 0 100vmax rgb(6 40 31 / 65%);
  font-size: 4rem;
}

.viewfinder h2 {
  position: relative;
  margin-bottom: auto;
  padding: 0.5rem 1.4rem;
  border-radius: 1.2rem;
  background: rgb(6 20 16 / 62%);
  font-size: 1.5rem;
  text-align: center;
}

.step {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1rem;
  min-height: 0;
  padding: 1.2rem;
  border-radius: 1.6rem;
  background: rgb(6 40 31 / 55%);
}

.step > header {
  display: flex;
  align-items: center;
  gap: 1rem;
}

.step > header h2 {
  flex: 1;
  font-size: 1.5rem;
}

.step > header > .label {
  color: var(--accent);
  font-weight: 600;
  text-align: right;
}

.choices {
  display: grid;
  grid-auto-rows: 5.5rem;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 0.7rem;
  overflow-y: auto;
  font-size: 1.7rem;
}

.keypad {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.6rem;
  align-self: center;
  width: min(100%, 28rem);
  min-height: 0;
  max-height: 36rem;
  margin-block: auto;
}

.keypad output {
  font-size: 2.4rem;
  font-weight: 700;
  letter-spacing: 0.3rem;
  text-align: center;
  white-space: nowrap;
}

.keypad output span {
  opacity: 0.45;
}

.keys {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  grid-template-columns: repeat(3, 1fr);
  gap: 0.6rem;
  min-height: 0;
  font-size: 1.9rem;
}

.keys button {
  padding: 0;
}

.keys .label {
  font-size: 1.2rem;
}

.extra-keys {
  display: flex;
  gap: 0.4rem;
  overflow-x: auto;
  font-size: 1.4rem;
}

.extra-keys button {
  flex: 1 0 3rem;
}

.call {
  position: relative;
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 1.1rem;
  overflow: hidden;
  border-radius: 1.6rem;
  background: rgb(6 40 31 / 55%);
  font-size: 1.3rem;
  text-align: center;
}

.call video {
  position: absolute;
  top: 1rem;
  right: 1rem;
  max-width: 30%;
  max-height: 45%;
  border-radius: 1rem;
}

.call h2 {
  font-size: 2.2rem;
}

.call .emblem {
  padding: 1.4rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 2.8rem;
  line-height: 0;
}

.call .ringing {
  animation: ring 1.4s ease-out infinite;
}

.call > button {
  display: flex;
  align-items: center;
  gap: 0.8rem;
  padding: 0.7rem 2.4rem;
  border-radius: 3rem;
  background: var(--alarm);
}

@keyframes ring {
  from {
    box-shadow: 0 0 0 0 rgb(182 242 211 / 55%);
  }
  to {
    box-shadow: 0 0 0 1.6rem transparent;
  }
}

@media (prefers-reduced-motion: reduce) {
  .call .ringing {
    animation: none;
  }
}
