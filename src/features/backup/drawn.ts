import type { Progress } from '../../core/backup/backup';

/** Shows each share, then gives the screen a turn to draw it. */
export function drawn(show: (share: number) => void): Progress {
  return (share) => {
    show(share);
    return new Promise((resolve) => setTimeout(resolve));
  };
}
