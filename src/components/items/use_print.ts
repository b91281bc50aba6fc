import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use_services';

interface Printing {
  print: () => void;
  isPrinting: boolean;
}

/** Opens the print dialog for the HTML that `buildHtml` returns. A failure is shown as a toast. */
export function usePrint(buildHtml: () => string | Promise<string>): Printing {
  const { printer } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => printer.print(await buildHtml()),
    networkMode: 'always',
    onError: () => showErrorToast('This could not be printed. Try again.'),
  });
  return { print: () => mutate(), isPrinting: isPending };
}
