import FileCheck from 'lucide-react-native/icons/file-check';
import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { tallyOf } from '../../core/backup/backup';
import { Banner, Button, CardHeading, Checkbox, Column, Divider, LinkRow, Text } from '../../design';
import { useWording, whenText } from '../../i18n';
import { useMoment, useSettings } from '../../runtime';
import type { ImportWay } from './actions';
import { TallyTable } from './TallyTable';
import type { Offer } from './useImport';

interface Props {
  offer: Offer;
  onChoose(way: ImportWay): unknown;
}

export function ImportChoice({ offer: { fileName, backup, onPhone }, onChoose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const when = whenText(backup.exportedAt, useMoment(), wording);
  const [confirming, setConfirming] = useState(false);
  const [sure, setSure] = useState(false);
  const hasRecords = onPhone.medications + onPhone.doseEvents + onPhone.sessions > 0;
  const { onboarded } = useSettings();
  // On a new phone, Merge would only lose the file's settings.
  const canMerge = hasRecords || onboarded;

  return (
    <>
      <CardHeading
        icon={FileCheck}
        tone="good"
        title={t('backup.exportedAt', { when })}
        subtitle={fileName}
      />
      <TallyTable inFile={tallyOf(backup)} onPhone={onPhone} removing={confirming} />
      {confirming ? (
        <>
          <Text>{t('backup.replaceHint')}</Text>
          {onPhone.newer > 0 && (
            <Banner
              tone="danger"
              icon={TriangleAlert}
              body={t('backup.newerLost', { count: onPhone.newer })}
            />
          )}
          <Checkbox label={t('erase.sure')} value={sure} onChange={setSure} />
          <Column>
            <Button
              kind="danger"
              label={t('backup.replaceConfirm')}
              disabled={!sure}
              onPress={() => onChoose('replace')}
            />
            <Button kind="tinted" label={t('common.back')} onPress={() => setConfirming(false)} />
          </Column>
        </>
      ) : (
        <>
          {canMerge && (
            <>
              <LinkRow
                icon={Merge}
                title={t('backup.merge')}
                subtitle={t('backup.mergeHint')}
                onPress={() => onChoose('merge')}
              />
              <Divider />
            </>
          )}
          <LinkRow
            icon={Replace}
            tone={hasRecords ? 'danger' : 'accent'}
            title={t('backup.replace')}
            subtitle={t(hasRecords ? 'backup.replaceHint' : 'backup.replaceEmptyHint')}
            onPress={() => (hasRecords ? setConfirming(true) : onChoose('replace'))}
          />
        </>
      )}
    </>
  );
}
