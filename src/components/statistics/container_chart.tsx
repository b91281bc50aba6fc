import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useChildContainers } from '@/hooks/use_containers';
import type { RootStackParams } from '@/navigation/route_params';
import { getLevelLabel } from '@domain/tree';

import { type Bar, BarChart } from './bar_chart';
import { type ChartProps, INITIAL_BAR_COUNT, StatisticsSection } from './statistics_section';

export function ContainerChart({ collection, container, onOpenItems }: ChartProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const { data: children = [] } = useChildContainers(collection.id, container.id);
  const bars: Bar[] = children
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ id, name, itemCount }) => ({
      key: id,
      label: name,
      itemCount,
      onPress: () => onOpenItems({ containerId: id }),
    }));
  if (bars.length === 0) return null;

  if (container.directItemCount > 0) {
    bars.push({
      key: container.id,
      label: `Directly in ${container.parentId === null ? collection.name : container.name}`,
      itemCount: container.directItemCount,
      isRemainder: true,
      onPress: () =>
        navigation.push('Container', { collectionId: collection.id, containerId: container.id }),
    });
  }
  bars.sort((first, second) => second.itemCount - first.itemCount);
  const levelLabel = getLevelLabel(collection.levelLabels, container.path.length + 1);

  return (
    <StatisticsSection title={`By ${levelLabel ?? 'container'}`}>
      <BarChart bars={bars} color={collection.color} initialCount={INITIAL_BAR_COUNT} />
    </StatisticsSection>
  );
}
