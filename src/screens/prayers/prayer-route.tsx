import type { ReactNode } from 'react';

import { ItemRoute } from '../../components/item-route';
import { findPrayerRequest, type PrayerRequest } from '../../core/prayers/prayer-repository';
import { useToday } from '../../hooks/use-current-time';

export function PrayerRoute({ children }: { children: (request: PrayerRequest) => ReactNode }): ReactNode {
  const today = useToday();
  return (
    <ItemRoute
      noun="request"
      queryKey={[today]}
      find={(connection, id) => findPrayerRequest(connection, id, today)}
    >
      {children}
    </ItemRoute>
  );
}
