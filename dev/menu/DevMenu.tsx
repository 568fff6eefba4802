import { useState, useTransition, type ReactNode } from 'react';
import { DAY, HOUR, MINUTE, dateAt, timeAt } from '../../src/core/time';
import { controls } from '../controls';
import { samples } from '../samples';
import { devClock } from '../standIns/clock';
import { PERMISSIONS, devReminders } from '../standIns/reminders';
import { usePolled } from './usePolled';

const STEPS = { '+10 min': 10 * MINUTE, '+1 hour': HOUR, '+1 day': DAY, '+1 week': 7 * DAY };
const ZONES = ['Asia/Ho_Chi_Minh', 'Europe/Paris', 'America/New_York', 'Pacific/Auckland'];

const local = (instant: number): string =>
  `${dateAt(instant, devClock.zone())} ${timeAt(instant, devClock.zone())}`;
const readClock = (): string => local(devClock.now());
const readDevice = () => ({
  zone: devClock.zone(),
  permission: devReminders.state,
  pending: devReminders.pending(),
});

function Panel(): ReactNode {
  const { zone, permission, pending } = usePolled(readDevice);
  const [busy, run] = useTransition();
  const [next] = pending;
  const button = (label: string, action: () => Promise<void>, pressed?: boolean): ReactNode => (
    <button key={label} disabled={busy} aria-pressed={pressed} onClick={() => run(action)}>
      {label}
    </button>
  );
  return (
    <>
      <h2>Sample data (replaces all records)</h2>
      <div className="dev-row">
        {[...samples()].map(([name, { label }]) => button(label, () => controls.loadSample(name)))}
      </div>
      <h2>Clock</h2>
      <div className="dev-row">
        {next && button('To the next reminder', () => controls.moveClock(next.fireAt - devClock.now()))}
        {Object.entries(STEPS).map(([label, ms]) => button(label, () => controls.moveClock(ms)))}
        {button('Real time', () => controls.moveClock(Date.now() - devClock.now()))}
      </div>
      <h2>Time zone</h2>
      <div className="dev-row">
        {ZONES.map((name) => button(name, () => controls.setZone(name), name === zone))}
        {button('This browser’s', () => controls.setZone(''))}
      </div>
      <h2>Notification permission</h2>
      <div className="dev-row">
        {PERMISSIONS.map((state) => button(state, () => controls.setPermission(state), state === permission))}
      </div>
      <h2>Pending reminders ({pending.length})</h2>
      <ol>
        {pending.map(({ id, fireAt, targetType, title, body }) => (
          <li key={id}>
            <strong>{local(fireAt)}</strong> {targetType}: {title}. {body}
          </li>
        ))}
      </ol>
    </>
  );
}

/** A strip where a phone has its status bar. */
export function DevMenu(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <aside className="dev-strip" aria-label="Development tools">
      {usePolled(readClock)}
      <button popoverTarget="dev-menu">Dev menu</button>
      <div id="dev-menu" popover="auto" onToggle={({ newState }) => setOpen(newState === 'open')}>
        {open && <Panel />}
      </div>
    </aside>
  );
}
