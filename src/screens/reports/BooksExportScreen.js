import { useMemo, useState } from 'react';

import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import EmptyCard from '../../components/common/EmptyCard';
import ListCard from '../../components/common/ListCard';
import RadioRow from '../../components/common/RadioRow';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import { BOOKS_FILES } from '../../components/tax/booksFiles';
import InstructionsCard from '../../components/tax/InstructionsCard';
import { useYearSubtitle } from '../../components/tax/useYearSubtitle';
import { calculateTaxFigures } from '../../domain/reports/tax/taxFigures';
import { buildBookHtml } from '../../exports/books/bookHtml';
import { buildBooksFile } from '../../exports/books/booksFile';
import { buildFileName } from '../../exports/fileName';
import { useAppData } from '../../hooks/useAppStore';
import { useFileSharing } from '../../hooks/useFileSharing';
import { EMPTY_PERIOD_MESSAGE } from '../../presenters/messages';

/** Takes `{ period }` for a year. */
export default function BooksExportScreen({ route }) {
  const year = route.params.period;
  const appData = useAppData();
  const yearSubtitle = useYearSubtitle(year);
  const { shareFile, sharePdf } = useFileSharing();
  const [selectedFile, setSelectedFile] = useState(BOOKS_FILES[0]);
  const { isEmpty } = useMemo(() => calculateTaxFigures(appData, year), [appData, year]);

  function exportBooks() {
    const { format, extension } = selectedFile;
    const fileName = buildFileName(appData, { period: year, workplaceId: null }, selectedFile);
    if (extension === 'pdf') {
      sharePdf({ fileName, createHtml: () => buildBookHtml(appData, year) });
    } else {
      shareFile({
        fileName,
        fileType: 'csv',
        createContent: () => buildBooksFile(appData, { year, format }),
      });
    }
  }

  const header = <TitleHeader title="Export books" {...yearSubtitle} />;
  if (isEmpty) {
    return (
      <Screen
        header={header}
        footer={
          <Button label="Choose another year" onPress={yearSubtitle.subtitleAction.onPress} />
        }
      >
        <EmptyCard message={EMPTY_PERIOD_MESSAGE} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon="share-outline" label="Export" onPress={exportBooks} />}
    >
      <ListCard>
        {BOOKS_FILES.map((file) => (
          <RadioRow
            key={file.title}
            icon={file.icon}
            title={file.title}
            caption={file.caption}
            isSelected={file === selectedFile}
            onPress={() => setSelectedFile(file)}
          />
        ))}
      </ListCard>
      <InstructionsCard title={selectedFile.stepsTitle} steps={selectedFile.steps} />
      <Caption>
        For a filer exempt from consumption tax 免税事業者. The files hold your payees and memos,
        but no treatment notes.
      </Caption>
    </Screen>
  );
}
