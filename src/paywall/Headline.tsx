import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopybookSquare } from 'components/CopybookSquare';
import { Row } from 'components/Stack';
import { StudyText } from 'components/StudyText';
import { Text } from 'components/Text';
import { layout } from 'styles/layout';

export function Headline(): ReactElement {
  const { t } = useTranslation('paywall');
  return (
    <Row gap="m">
      <CopybookSquare size={56}>
        <StudyText
          aria-hidden
          size={36}
          color="blueInk"
          allowFontScaling={false}
        >
          甲
        </StudyText>
      </CopybookSquare>
      <Text variant="figure" role="heading" style={layout.fill}>
        {t('headline')}
      </Text>
    </Row>
  );
}
