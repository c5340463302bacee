import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentType } from '../../api/generated';
import AppText from '../../components/AppText';
import ConfirmSheet from '../../components/ConfirmSheet';
import SaveBar from '../../components/form/SaveBar';
import ImageSourceSheet from '../../components/ImageSourceSheet';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import TintedIcon from '../../components/TintedIcon';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { useSubmitDocumentMutation } from '../../queries/verification';
import type { LocalImage } from '../../services/images';
import DocumentTile from './DocumentTile';

interface DocumentFormProps {
  providerId: string;
  initialType: DocumentType;
  isVerified: boolean;
}

export default function DocumentForm({ providerId, initialType, isVerified }: DocumentFormProps) {
  const { t } = useTranslation();
  const submitMutation = useSubmitDocumentMutation(providerId);
  const [documentType, setDocumentType] = useState(initialType);
  const [image, setImage] = useState<LocalImage | null>(null);
  const [openSheet, setOpenSheet] = useState<'source' | 'confirmation' | null>(null);

  function submitDocument() {
    setOpenSheet(null);
    if (image) {
      submitMutation.mutate({ documentType, image });
    }
  }

  return (
    <>
      <ScrollContent>
        {isVerified && (
          <Notice tone="warning" icon="warning" message={t('verification.replaceWarning')} />
        )}
        <ListGroup>
          {!isVerified && (
            <ListRow
              leading={<TintedIcon icon="check-decagram" tone="info" />}
              title={t('verification.benefitTitle')}
              subtitle={t('verification.benefitDetail')}
            />
          )}
          <ListRow
            leading={<TintedIcon icon="lock-closed" tone="success" />}
            title={t('verification.privacyTitle')}
            subtitle={t('verification.privacyDetail')}
          />
        </ListGroup>
        <SectionHeader title={t('verification.documentTitle')} />
        <ListGroup>
          {Object.values(DocumentType).map((type) => (
            <ListRow
              key={type}
              title={t(`verification.documentType.${type}`)}
              isSelected={type === documentType}
              onPress={() => setDocumentType(type)}
            />
          ))}
        </ListGroup>
        <DocumentTile
          image={image}
          disabled={submitMutation.isPending}
          onPress={() => setOpenSheet('source')}
        />
        <AppText variant="caption" color="contentTertiary">
          {t('verification.photoHint')}
        </AppText>
      </ScrollContent>
      <SaveBar
        label={t('verification.submit')}
        mutation={submitMutation}
        disabled={!image}
        onPress={isVerified ? () => setOpenSheet('confirmation') : submitDocument}
      />
      {openSheet === 'source' && (
        <ImageSourceSheet
          title={t('verification.addPhoto')}
          onPick={setImage}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'confirmation' && (
        <ConfirmSheet
          title={t('verification.replaceTitle')}
          message={t('verification.replaceWarning')}
          action={{ label: t('verification.replace'), onPress: submitDocument }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={image !== null} />
    </>
  );
}
