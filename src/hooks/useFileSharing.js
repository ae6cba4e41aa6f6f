import { useBusyTask } from './useBusyTask';
import { useServices } from './useServices';

/** Each function resolves to true once the share sheet has closed, and to null after a failure. */
export function useFileSharing() {
  const { files, pdf } = useServices();
  const runBusyTask = useBusyTask();

  function runShareTask(share) {
    const labels = {
      label: 'Preparing the file…',
      errorMessage: 'Could not create the file, try again',
    };
    return runBusyTask(labels, async () => {
      await share();
      return true;
    });
  }

  return {
    shareFile: ({ fileName, fileType, createContent }) =>
      runShareTask(async () =>
        files.shareFile({ fileName, fileType, content: await createContent() }),
      ),
    sharePdf: ({ fileName, createHtml }) =>
      runShareTask(() => pdf.sharePdf({ fileName, html: createHtml() })),
  };
}
