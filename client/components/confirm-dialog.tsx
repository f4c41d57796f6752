import { Modal, ScrollView, View } from 'react-native';
import { useQuestion } from '@/hooks/use-question';
import { Button } from './button';
import { Column } from './layout';
import { useStyles } from './overlay-styles';
import { Text } from './text';

export function ConfirmDialog() {
  const styles = useStyles();
  const question = useQuestion();
  if (!question) return null;
  const decline = () => question.answer(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={decline}
    >
      <View style={[styles.backdrop, styles.centred]}>
        <ScrollView
          style={styles.dialog}
          contentContainerStyle={styles.dialogContent}
          keyboardShouldPersistTaps="handled"
        >
          <Column gap={8}>
            <Text variant="header" role="heading">
              {question.title}
            </Text>
            {question.text ? <Text>{question.text}</Text> : null}
          </Column>
          <Column gap={8}>
            {question.options.map(({ label, value, danger }, index) => (
              <Button
                key={value}
                label={label}
                kind={index > 0 ? 'secondary' : danger ? 'danger' : 'primary'}
                color={index > 0 && danger ? 'danger' : undefined}
                onPress={() => question.answer(value)}
              />
            ))}
            <Button
              kind="secondary"
              color="body"
              label={question.cancelLabel ?? 'Cancel'}
              onPress={decline}
            />
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}
