import type { ReactElement } from 'react';
import type { WatchDay } from '../../../src/domain/watch/WatchState';

interface WatchDaySummaryProps {
  day: WatchDay;
  /** Replaces the status while a command for this day is pending. */
  pendingLabel?: string;
}

export function WatchDaySummary({ day, pendingLabel }: WatchDaySummaryProps): ReactElement {
  return (
    <div className="watch-summary">
      <svg className="watch-ring" viewBox="-35 -35 70 70">
        <g fill="none" strokeWidth={7} transform="rotate(-90)">
          <circle className="watch-ticks" r={33.5} pathLength={36} />
          <circle className="watch-track" r={26} />
          {day.segments.map(({ color, startFraction, endFraction }) => (
            <circle
              key={startFraction}
              r={26}
              pathLength={1}
              stroke={color}
              strokeDasharray={`${endFraction - startFraction} 1`}
              strokeDashoffset={-startFraction}
            />
          ))}
        </g>
        <text>{day.hoursLabel}</text>
      </svg>
      <div>
        <span className="watch-status" data-tone={pendingLabel ? 'pending' : day.status}>
          {pendingLabel ?? day.statusLabel}
        </span>
        <small>{day.summary}</small>
      </div>
    </div>
  );
}
