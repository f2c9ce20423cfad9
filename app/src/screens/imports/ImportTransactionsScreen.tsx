import { useState } from 'react';
import { KeyboardSafe, useLeaveGuard } from '../../components/forms';
import { useTransactionImport } from '../../hooks/useTransactionImport';
import { Imported } from './Imported';
import { Preview } from './Preview';
import { SourceChoice } from './SourceChoice';

export function ImportTransactionsScreen() {
  const importer = useTransactionImport();
  const [pasted, setPasted] = useState('');
  const { file, saved, questions, answers } = importer;
  useLeaveGuard(!saved && (pasted !== '' || questions.some(({ option }) => answers[option])));

  const startAfresh = () => {
    setPasted('');
    importer.reset();
  };
  if (saved) return <Imported report={saved} onAnother={startAfresh} />;
  return (
    <KeyboardSafe>
      {file ? (
        <Preview importer={importer} />
      ) : (
        <SourceChoice importer={importer} pasted={pasted} onPasted={setPasted} />
      )}
    </KeyboardSafe>
  );
}
