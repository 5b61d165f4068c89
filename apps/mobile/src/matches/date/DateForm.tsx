import { fitsIn, LIMITS } from '@wingline/contracts';
import { Button, ChipGroup, IconButton, layout, Section, Text, TextField } from '@wingline/design';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { View } from 'react-native';

import { LimitedField } from '../../components/form/LimitedField';
import { useSheet, useUnsavedGuard } from '../../components/frame/sheetContext';
import { timeLabel } from '../../sessions';
import { useNow, useServices } from '../../state';
import type { Match, PlannedDate } from '../../storage';
import { changeMatch } from '../filing';
import { daysUntil, parseTime, startOf, upcomingDate, whenLabel } from './plannedDate';

const WEEK = 7;

/** The body of a sheet that plans, moves or calls off a date. */
export function DateForm({ match }: { match: Match }) {
  const services = useServices();
  const sheet = useSheet();
  const now = useNow();
  const dayAt = (offset: number) => format(addDays(now, offset), 'yyyy-MM-dd');
  const [planned] = useState(upcomingDate(match, now));
  const [initial] = useState({
    day: planned?.day ?? dayAt(0),
    time: planned ? timeLabel(startOf(planned)) : '7:00 pm',
    place: planned?.place ?? '',
  });
  const [typed, setTyped] = useState(initial);
  const [week, setWeek] = useState(planned ? Math.floor(daysUntil(planned, now) / WEEK) : 0);
  useUnsavedGuard(typed !== initial);

  const dayFormat = week === 0 ? 'EEE d' : 'EEE d MMM';
  const time = parseTime(typed.time);
  const save = (date: PlannedDate | null) =>
    void changeMatch(services, match.id, ({ archived }) => ({
      date,
      archived: archived && !date,
    })).then(saved => saved && sheet?.close());

  const weeks = (
    <View style={layout.row}>
      <IconButton
        label="Earlier days"
        icon="chevron-back"
        disabled={week === 0}
        onPress={() => setWeek(week - 1)}
      />
      <IconButton label="Later days" icon="chevron-forward" onPress={() => setWeek(week + 1)} />
    </View>
  );
  return (
    <>
      <Section title="Day" action={weeks}>
        <ChipGroup
          label="Day"
          options={Array.from({ length: WEEK }, (_, at) => dayAt(week * WEEK + at))}
          titleOf={day => (day === dayAt(0) ? 'Today' : format(parseISO(day), dayFormat))}
          value={typed.day}
          onChange={day => setTyped({ ...typed, day })}
        />
      </Section>
      <TextField
        label="Time"
        as={services.device.SheetTextInput}
        autoCapitalize="none"
        error={time ? undefined : 'Write it like 7:30 pm or 19:30'}
        value={typed.time}
        onChangeText={text => setTyped({ ...typed, time: text })}
      />
      <LimitedField
        label="Place"
        placeholder="Somewhere public"
        max={LIMITS.factChars}
        value={typed.place}
        onChangeText={place => setTyped({ ...typed, place })}
      />
      <Text color="muted" centered>
        {whenLabel({ day: typed.day, time }, now)}
      </Text>
      <Button
        large
        label="Save"
        disabled={!time || !fitsIn(typed.place, LIMITS.factChars)}
        onPress={() => save({ day: typed.day, time, place: typed.place.trim(), followedUp: false })}
      />
      {planned && <Button look="quiet" label="Remove this date" onPress={() => save(null)} />}
    </>
  );
}
