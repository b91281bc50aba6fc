import { type ReactElement, useState } from 'react';

import { ReportActions } from '@/components/report/report_actions';
import { getDefaultReportOptions, ReportForm } from '@/components/report/report_form';
import { type LoadedScope, ScopeLoader } from '@/components/scope/scope_loader';
import { ScopeSummary } from '@/components/scope/scope_summary';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import type { ScreenProps } from '@/navigation/screen_props';
import type { ReportOptions } from '@/printing/report_sheet';

function renderFrame(content: ReactElement, footer?: ReactElement): ReactElement {
  return (
    <ScrollScreen header={<Header title="Report" />} footer={footer}>
      {content}
    </ScrollScreen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const [chosenOptions, setChosenOptions] = useState<Partial<ReportOptions>>({});

  function renderReport(scope: LoadedScope): ReactElement {
    const { container, fields, name } = scope;
    if (container.itemCount === 0) {
      return renderFrame(
        <EmptyState
          illustration="box"
          title="Nothing to report yet"
          message="Once there are items here, you can print them or save them as a PDF."
        />,
      );
    }
    const options = { ...getDefaultReportOptions(fields), ...chosenOptions };
    return renderFrame(
      <>
        <ScopeSummary name={name} container={container} />
        <ReportForm
          fields={fields}
          options={options}
          onChange={(changes) => setChosenOptions({ ...chosenOptions, ...changes })}
        />
      </>,
      <ReportActions scope={scope} options={options} />,
    );
  }

  return <ScopeLoader {...route.params}>{renderReport}</ScopeLoader>;
}
