import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Collection } from '@domain/model';

import { ScanMatches } from './scan_matches';
import { describeMatches } from './scan_text';
import type { SingleScan } from './use_single_scan';

const LOOKUP_TITLES = {
  lookingUp: 'Looking up details…',
  offline: 'Not in this collection',
  failed: 'Sources unavailable',
};

interface ScanResultSheetProps {
  collection: Collection;
  scan: SingleScan;
}

export function ScanResultSheet({ collection, scan }: ScanResultSheetProps): ReactElement | null {
  const { result, isOpen, close, lookUpCode, addWithoutDetails } = scan;
  if (!result) return null;
  const { code, stage } = result;

  if (stage === 'matched') {
    return (
      <Sheet isOpen={isOpen} title={describeMatches(result.matches)} onClose={close}>
        <ScanMatches
          collection={collection}
          matches={result.matches}
          onAddAsNew={() => scan.addAsNewItem(code)}
          onClose={close}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen={isOpen} title={LOOKUP_TITLES[stage]} onClose={close}>
      <Text variant="rowTitle" color="accentText">
        {code}
      </Text>
      {stage === 'lookingUp' && <ProgressBar label="Looking up details" />}
      {stage === 'offline' && (
        <Text color="textSecondary">You’re offline, so its details can’t be looked up.</Text>
      )}
      {stage === 'failed' && (
        <>
          <Text color="textSecondary">{result.message}</Text>
          <Button label="Try again" onPress={() => lookUpCode(code)} />
        </>
      )}
      <Button
        variant={stage === 'offline' ? 'primary' : 'secondary'}
        label="Add without details"
        onPress={() => addWithoutDetails(code)}
      />
    </Sheet>
  );
}
