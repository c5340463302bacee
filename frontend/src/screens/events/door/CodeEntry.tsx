import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import TextField from '../../../components/TextField';
import { typography } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import type { CheckIn } from './useCheckIn';

export default function CodeEntry({ checkIn }: { checkIn: CheckIn }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const canSubmit = useIsOnline() && code.trim() !== '';

  function submitCode() {
    if (canSubmit) {
      // An unknown code is probably mistyped, so it stays for correction.
      checkIn.checkCode(code, (outcome) => setCode(outcome === 'unknown' ? code : ''));
    }
  }

  return (
    <>
      <TextField
        label={t('door.code')}
        hint={t('door.codeHint')}
        placeholder="XXXX-XXXX-XXXX"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        keyboardType="ascii-capable"
        maxLength={MAX_NAME_LENGTH}
        style={styles.input}
      />
      <ActionButton
        label={t('door.checkCode')}
        isLoading={checkIn.pendingCode !== undefined}
        disabled={!canSubmit}
        onPress={submitCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.title.fontSize, letterSpacing: 2 },
});
