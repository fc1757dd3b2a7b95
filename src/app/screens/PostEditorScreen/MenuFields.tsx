import WeekIcon from '@material-symbols/svg-400/rounded/calendar_month.svg';
import CopyIcon from '@material-symbols/svg-400/rounded/content_copy.svg';
import { useState } from 'react';

import { formatLongDate } from '../../../entities/dates';
import {
  addWeeks,
  findMenu,
  formatWeekDates,
  getNearWeekName,
  hasDayTexts,
  type IsoWeek,
  listMenuDays,
  toIsoWeek,
} from '../../../entities/news/menus';
import { copyMenu, menuDaySchema, type PostForm } from '../../../entities/news/postForm';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { OptionSheet } from '../../components/OptionSheet';
import { TextField } from '../../components/TextField';
import { useCollection } from '../../hooks/useCache';
import { useNow } from '../../hooks/useNow';

type Props = { form: PostForm; onChange: (changes: Partial<PostForm>) => void };

const SELECTABLE_WEEK_COUNT = 8;

export function MenuFields({ form, onChange }: Props) {
  const posts = useCollection('posts');
  const now = useNow();
  const [isChoosingWeek, setIsChoosingWeek] = useState(false);
  const previousMenu = findMenu(posts, addWeeks(form.menuWeek, -1));
  const comingWeeks = Array.from({ length: SELECTABLE_WEEK_COUNT }, (_, index) => addWeeks(toIsoWeek(now), index));
  const weeks = [...new Set([form.menuWeek, ...comingWeeks])].sort();

  function describeWeek(week: IsoWeek): string {
    const publishedMenu = findMenu(posts, week);
    const hasOtherMenu = publishedMenu !== undefined && publishedMenu.id !== form.id;
    return [getNearWeekName(week, now), hasOtherMenu && 'Already has a menu'].filter(Boolean).join(' · ');
  }

  function changeDayText(changedIndex: number, changedText: string): void {
    onChange({ menuDays: form.menuDays.map((text, index) => (index === changedIndex ? changedText : text)) });
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon={WeekIcon}
          title="Week"
          value={formatWeekDates(form.menuWeek)}
          description={describeWeek(form.menuWeek)}
          onPress={() => setIsChoosingWeek(true)}
        />
        {/* Offered only while it cannot overwrite typed dishes. */}
        {previousMenu && !hasDayTexts(form) && (
          <ListRow
            icon={CopyIcon}
            title="Copy last week"
            description={`Start from the menu for ${formatWeekDates(addWeeks(form.menuWeek, -1))}`}
            hasChevron={false}
            onPress={() => onChange(copyMenu(form, previousMenu))}
          />
        )}
      </ListSection>
      {listMenuDays(form.menuWeek).map((day, index) => (
        <TextField
          key={index}
          multiline
          label={formatLongDate(day, now)}
          placeholder="One dish per line"
          value={form.menuDays[index]}
          error={menuDaySchema.validate(form.menuDays[index]).error?.message}
          onChangeText={(text) => changeDayText(index, text)}
        />
      ))}
      <OptionSheet
        visible={isChoosingWeek}
        title="Week"
        options={weeks.map((week) => ({ value: week, label: formatWeekDates(week), description: describeWeek(week) }))}
        value={form.menuWeek}
        onSelect={(menuWeek) => onChange({ menuWeek })}
        onClose={() => setIsChoosingWeek(false)}
      />
    </>
  );
}
