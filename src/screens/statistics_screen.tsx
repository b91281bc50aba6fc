import type { ReactElement } from 'react';

import { type LoadedScope, ScopeLoader } from '@/components/scope/scope_loader';
import { ScopeSummary } from '@/components/scope/scope_summary';
import { AdditionsChart } from '@/components/statistics/additions_chart';
import { ContainerChart } from '@/components/statistics/container_chart';
import { FieldChart } from '@/components/statistics/field_chart';
import { FieldTotal } from '@/components/statistics/field_total';
import { TagChart } from '@/components/statistics/tag_chart';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { ScrollScreen } from '@/components/ui/screen';
import type { SearchPreset } from '@/navigation/route_params';
import type { ScreenProps } from '@/navigation/screen_props';

export function StatisticsScreen({ navigation, route }: ScreenProps<'Statistics'>): ReactElement {
  const { collectionId, containerId } = route.params;

  function openItems(preset: SearchPreset): void {
    navigation.push('Search', { collectionId, preset: { containerId, ...preset } });
  }

  function renderStatistics({ collection, container, fields, name }: LoadedScope): ReactElement {
    if (container.itemCount === 0) {
      return (
        <EmptyState
          illustration="chart"
          title="Nothing to count yet"
          message="Totals and charts appear once there are items here."
        />
      );
    }
    const chartProps = { collection, container, onOpenItems: openItems };
    return (
      <>
        <ScopeSummary name={name} container={container} />
        <FieldTotal container={container} fields={fields} />
        <ContainerChart {...chartProps} />
        <FieldChart {...chartProps} fields={fields} />
        <TagChart {...chartProps} />
        <AdditionsChart {...chartProps} />
      </>
    );
  }

  const reportButton = (
    <IconButton
      icon="file-document-outline"
      label="Create a report"
      onPress={() => navigation.navigate('Report', route.params)}
    />
  );
  return (
    <ScopeLoader {...route.params}>
      {(scope) => (
        <ScrollScreen
          header={
            <Header title="Statistics" actions={scope.container.itemCount > 0 && reportButton} />
          }
        >
          {renderStatistics(scope)}
        </ScrollScreen>
      )}
    </ScopeLoader>
  );
}
