import type { StoredNotification } from '@/dev/system/phoneState';

import { formatInstant } from './ClockSection';

interface NotificationSectionProps {
  heading: string;
  notifications: StoredNotification[];
  onTap(id: string): void;
}

export function NotificationSection({ heading, notifications, onTap }: NotificationSectionProps) {
  return (
    <details>
      <summary>
        {heading} ({notifications.length})
      </summary>
      {notifications.map(({ id, at, title, body }) => (
        <button key={id} onClick={() => onTap(id)}>
          <small>{formatInstant(at)}</small>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </details>
  );
}
