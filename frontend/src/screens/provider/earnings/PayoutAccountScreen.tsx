import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PayoutAccountResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import EditorForm from '../../../components/form/EditorForm';
import FormField from '../../../components/FormField';
import IconText from '../../../components/IconText';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { useSavePayoutAccountMutation } from '../../../queries/earnings';
import { normalizeWidth } from '../../../utils/text';
import { createRequiredTextSchema, MAX_NAME_LENGTH } from '../../../utils/validation';
import BusinessScreen from '../BusinessScreen';

const bankNumberSchema = z.string().overwrite((text) => normalizeWidth(text).replace(/[\s-]/g, ''));

export default function PayoutAccountScreen() {
  const { t } = useTranslation();

  return (
    <BusinessScreen title={t('earnings.account')}>
      {(business) => <PayoutAccountForm account={business.payoutAccount} />}
    </BusinessScreen>
  );
}

function PayoutAccountForm({ account }: { account: PayoutAccountResponse | null }) {
  const { t } = useTranslation();
  const saveMutation = useSavePayoutAccountMutation();
  const form = useForm({
    defaultValues: {
      holderName: account?.holderName ?? '',
      bankCode: account?.bankCode ?? '',
      accountNumber: '',
    },
    resolver: zodResolver(
      z.object({
        holderName: createRequiredTextSchema(t),
        bankCode: bankNumberSchema.regex(/^\d{3}$/, t('earnings.bankCodeInvalid')),
        accountNumber: bankNumberSchema.regex(/^\d{8,14}$/, t('earnings.accountNumberInvalid')),
      }),
    ),
  });
  const fieldProps = { control: form.control, requestError: saveMutation.error };

  return (
    <EditorForm
      form={form}
      mutation={saveMutation}
      onSubmit={saveMutation.mutate}
      saveLabel={t('earnings.saveAccount')}
    >
      <AppText color="contentSecondary">{t('earnings.accountMessage')}</AppText>
      {account && (
        <ListGroup>
          <ListRow
            icon="business-outline"
            title={`${account.bankCode} •••• ${account.accountLast4}`}
            subtitle={t('earnings.currentAccount')}
          />
        </ListGroup>
      )}
      <FormField
        {...fieldProps}
        name="holderName"
        label={t('earnings.holderName')}
        hint={t('earnings.holderNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormField
        {...fieldProps}
        name="bankCode"
        label={t('earnings.bankCode')}
        hint={t('earnings.bankCodeHint')}
        inputMode="numeric"
      />
      <FormField
        {...fieldProps}
        name="accountNumber"
        label={t('earnings.accountNumber')}
        hint={t('earnings.accountNumberHint')}
        inputMode="numeric"
      />
      <IconText icon="lock-closed-outline">{t('earnings.accountPrivacy')}</IconText>
    </EditorForm>
  );
}
