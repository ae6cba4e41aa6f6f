import BrowserTimeInput from './BrowserTimeInput';

export function pickTimeInBrowser({ time, onPick, openSheet }) {
  openSheet({
    title: 'Start time',
    renderContent: (closeSheet) => (
      <BrowserTimeInput
        initialTime={time}
        onConfirm={(pickedTime) => {
          onPick(pickedTime);
          closeSheet();
        }}
      />
    ),
  });
}
