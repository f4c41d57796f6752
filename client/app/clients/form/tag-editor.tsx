import type { TypedClient } from '@roundbrush/core/clients/form';
import {
  distinctTags,
  suggestTags,
  typedAllergies,
  typedTags,
} from '@roundbrush/core/clients/tag-list';
import { allergyTag, isAllergyTag } from '@roundbrush/core/clients/tags';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useFormContext, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { IconButton } from '@/components/button';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { Column, Row } from '@/components/layout';
import { nextField } from '@/components/text-field';
import { useCatalogue } from '@/hooks/clients/use-catalogue';
import { styles } from '../client-form-styles';

const MAX_SUGGESTIONS = 12;

const boxes = {
  allergy: {
    name: 'newAllergy',
    label: 'Allergies',
    placeholder: 'Add an allergy',
    icon: TriangleAlert,
  },
  tag: {
    name: 'newTag',
    label: 'Tags',
    placeholder: 'Hair type, or anything else',
    icon: Tag,
  },
} as const;

/** Allergies and other tags are one list, edited in two boxes. */
export function TagEditor({ kind }: { kind: keyof typeof boxes }) {
  const { control, setValue } = useFormContext<TypedClient>();
  const box = boxes[kind];
  const [tags, typed] = useWatch({ control, name: ['tags', box.name] });
  const allergies = kind === 'allergy';
  const belongs = (tag: string) => isAllergyTag(tag) === allergies;
  const chosen = tags.filter(belongs);
  const suggested = suggestTags(
    useCatalogue().tags.filter(belongs),
    tags,
    typed,
  );

  const setTags = (next: string[]) =>
    setValue('tags', distinctTags(next), { shouldDirty: true });

  function add(added: string[]) {
    setTags([...tags, ...added]);
    setValue(box.name, '', { shouldDirty: true, shouldValidate: true });
  }
  const addTyped = () =>
    add(allergies ? typedAllergies(typed) : typedTags(typed));

  return (
    <Column gap={8}>
      <FormField
        control={control}
        {...box}
        {...nextField(addTyped)}
        enterKeyHint="done"
        autoComplete="off"
        autoCapitalize={allergies ? 'none' : 'sentences'}
        end={
          typed.trim() !== '' && (
            <IconButton
              icon={Plus}
              color="accent"
              label={`Add this ${kind}`}
              onPress={addTyped}
            />
          )
        }
      />
      {suggested.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {suggested.slice(0, MAX_SUGGESTIONS).map((tag) => (
            <Chip
              key={tag}
              label={tag.replace(allergyTag(''), '')}
              aria-label={`Add ${tag}`}
              onPress={() => add([tag])}
            />
          ))}
        </ScrollView>
      )}
      {chosen.length > 0 && (
        <Row gap={6} wrap>
          {chosen.map((tag, index) => (
            <Chip
              key={index}
              label={tag}
              icon={X}
              selected
              warning={allergies}
              onPress={() => setTags(tags.filter((other) => other !== tag))}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
