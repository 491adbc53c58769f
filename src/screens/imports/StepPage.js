import {StyleSheet, View} from 'react-native';
import {AppText, InlineNote, Page} from '../../components';
import {SPACING} from '../../theme';

/** The frame of each step. A failure shows above `footer`, beside the button that caused it. */
export function StepPage({flow, footer, children}) {
  return (
    <Page
      title="Import"
      footer={
        footer && (
          <>
            {Boolean(flow.errorMessage) && <InlineNote tone="danger" message={flow.errorMessage} />}
            {footer}
          </>
        )
      }>
      {children}
    </Page>
  );
}

export function StepHeading({stepNumber, title, message}) {
  return (
    <View style={styles.heading}>
      <AppText variant="label" tone="accent">
        Step {stepNumber} of 3
      </AppText>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText tone="secondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: SPACING.tiny, paddingHorizontal: SPACING.tiny}});
