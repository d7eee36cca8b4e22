import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useSetting } from '@/store/hooks';

export default function NotFoundRoute(): ReactNode {
  // A redirect to a guarded route is ignored, which would leave this screen blank.
  return <Redirect href={useSetting('onboarded') ? '/' : '/onboarding'} />;
}
