import { useState } from 'react';
import { type Option, Segmented } from '../../../components/Tabs';
import { DayView } from './day/DayView';
import { WeekView } from './week/WeekView';

type Section = 'today' | 'availability';

const SECTIONS: Option<Section>[] = [
  { value: 'today', label: 'Today' },
  { value: 'availability', label: 'Availability' },
];

/** The provider's Staff tab. */
export const ScheduleScreen = () => {
  const [section, setSection] = useState<Section>('today');
  // Null follows today, past midnight too.
  const [chosenDay, setChosenDay] = useState<string | null>(null);

  const open = (next: Section) => {
    setSection(next);
    setChosenDay(null);
  };
  const tabs = <Segmented options={SECTIONS} value={section} onChange={open} />;

  return section === 'today' ? (
    <DayView tabs={tabs} chosenDay={chosenDay} onChooseDay={setChosenDay} />
  ) : (
    <WeekView tabs={tabs} />
  );
};
