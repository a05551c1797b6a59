import type { ComponentType, ReactNode } from 'react';

import { LoadingIndicator } from '@/components/ui/LoadingIndicator';
import type { OpenMeasurement } from '@/hooks/result/useOpenMeasurement';
import { useOpenMeasurement } from '@/hooks/result/useOpenMeasurement';

interface RouteProps {
  route: { params: { id: string } };
}

/** Makes a route that loads the measurement named by its `id` parameter for `Content`. */
export function withOpenMeasurement(
  Content: ComponentType<OpenMeasurement>,
): (props: RouteProps) => ReactNode {
  return function MeasurementRoute({ route }: RouteProps): ReactNode {
    const openMeasurement = useOpenMeasurement(route.params.id);
    return openMeasurement ? <Content {...openMeasurement} /> : <LoadingIndicator />;
  };
}
