import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Column from '../../../components/Column';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import Stepper from '../../../components/Stepper';
import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import type { TimeRange } from '../../../practice/chords/bars';
import { findLoopAt, getLoopBarNumbers } from '../../../practice/playback/loop';
import { usePlayer, usePlayerStore } from '../../../store/playerStore';

const LOOP_ENDS = ['startSec', 'endSec'] as const;

export default function LoopSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const chart = usePlayer((player) => player.chart);
  const isLooping = usePlayer(({ loop }) => loop !== null);
  const range = usePlayer(
    ({ loop, settings, positionSec }) => loop ?? findLoopAt(chart, settings.loopRange, positionSec),
  );
  const { toggleLoop, setLoop } = usePlayerStore().getState();
  const barNumbers = getLoopBarNumbers(chart, range);

  function renderStepper(end: keyof TimeRange) {
    if (!barNumbers) {
      return (
        <Stepper
          value={Math.round(range[end])}
          valueLabel={formatMinutesAndSeconds(range[end])}
          min={0}
          max={chart.durationSec}
          onChange={(timeSec) => setLoop({ ...range, [end]: timeSec })}
        />
      );
    }
    const firstNumber = chart.bars[0]!.number;
    const number = end === 'startSec' ? barNumbers.first : barNumbers.last;
    return (
      <Stepper
        value={number}
        valueLabel={t('player.bar', { first: number })}
        min={end === 'startSec' ? firstNumber : barNumbers.first}
        max={chart.bars.at(-1)!.number}
        onChange={(newNumber) =>
          setLoop({ ...range, [end]: chart.bars[newNumber - firstNumber]![end] })
        }
      />
    );
  }

  return (
    <BottomSheet title={t('player.loop.options')} onClose={onClose}>
      <Column>
        <SwitchRow title={t('player.loop.title')} value={isLooping} onChange={toggleLoop} />
        {LOOP_ENDS.map((end) => (
          <ListRow key={end} title={t(`player.loop.${end}`)} trailing={renderStepper(end)} />
        ))}
      </Column>
      <AppText variant="caption" color="contentSecondary">
        {t('player.loop.hint')}
      </AppText>
    </BottomSheet>
  );
}
