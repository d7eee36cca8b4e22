import { useLocalSearchParams } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useGetCheckInQuery } from '@/store/endpoints/checkIns';

import { CheckInRecord } from './components/CheckInRecord';

export function CheckInDetailScreen(): ReactNode {
  const { checkInId } = useLocalSearchParams<{ checkInId: string }>();
  const query = useGetCheckInQuery(checkInId);
  const checkIn = query.currentData;

  return (
    <Screen>
      <StackHeader title="Check-in" />
      {checkIn === undefined && <QueryFallback query={query} />}
      {checkIn === null && (
        <EmptyState
          icon={ImageOff}
          title="This check-in has gone"
          message="It has been deleted from this phone, along with its photo."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
      {checkIn && <CheckInRecord key={checkIn.id} checkIn={checkIn} />}
    </Screen>
  );
}
