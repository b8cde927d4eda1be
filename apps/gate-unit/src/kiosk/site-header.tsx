import type { GateSite } from '@homeward/contracts/gate-units';
import { type ReactElement, useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 1_000;

export function SiteHeader({
  site: { compoundName, doorName, timeZone },
}: {
  site: GateSite;
}): ReactElement {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <header className="site-header">
      <h1 className="label">
        {doorName} <small>{compoundName}</small>
      </h1>
      <time className="label">
        {now.toLocaleTimeString('zh', { timeZone, timeStyle: 'short' })}
        <small>
          {now.toLocaleDateString('zh', {
            timeZone,
            month: 'long',
            day: 'numeric',
            weekday: 'short',
          })}
        </small>
      </time>
    </header>
  );
}
