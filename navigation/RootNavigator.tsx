import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FONTS, TYPE_SCALE } from 'constants/theme/typography';
import { useServices } from 'hooks/useServices';
import { useAppSelector } from 'hooks/useStore';
import { ExamRoomScreen } from 'src/exam/ExamRoomScreen';
import { MicrophoneCheckScreen } from 'src/exam/MicrophoneCheckScreen';
import { ResultScreen } from 'src/exam/ResultScreen';
import { CategoryScreen } from 'src/library/CategoryScreen';
import { ItemScreen } from 'src/library/ItemScreen';
import { TopicsScreen } from 'src/library/TopicsScreen';
import { PaywallScreen } from 'src/paywall/PaywallScreen';
import { EditPlanScreen } from 'src/plan/EditPlanScreen';
import { OnboardingScreen } from 'src/plan/OnboardingScreen';
import { AboutScreen } from 'src/settings/AboutScreen';
import { StudyScreen } from 'src/study/StudyScreen';
import { selectPlan } from 'store/progress/selectors';
import { BackButton } from './BackButton';
import { screenLayout } from './screenLayout';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Root = createNativeStackNavigator<StackRoutes>();

const { fontSize, fontWeight } = TYPE_SCALE.heading;

const WITH_HEADER: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerLeft: () => <BackButton />,
  headerTitleStyle: { fontFamily: FONTS.interface, fontSize, fontWeight },
};
const FULL_SCREEN: NativeStackNavigationOptions = {
  headerShown: false,
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { t } = useTranslation([
    'common',
    'plan',
    'settings',
    'library',
    'exam',
    'paywall',
  ]);
  const hasPlan = useAppSelector(state => selectPlan(state) !== null);
  const { bank } = useServices();

  const itemTitle = (itemId: string): string | undefined => {
    const item = bank.get(itemId);
    return item?.category === 'passage'
      ? t('library:passage.number', { number: item.order })
      : item && t(`category.${item.category}`);
  };

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator screenLayout={screenLayout} screenOptions={WITH_HEADER}>
        {hasPlan ? (
          <>
            <Root.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ ...FULL_SCREEN, title: t('appName') }}
            />
            <Root.Screen
              name="Study"
              component={StudyScreen}
              options={FULL_SCREEN}
            />
            <Root.Screen
              name="EditPlan"
              component={EditPlanScreen}
              options={{ title: t('plan:editTitle') }}
            />
            <Root.Screen
              name="Category"
              component={CategoryScreen}
              options={({ route }) => ({
                title: t(`category.${route.params.category}`),
              })}
            />
            <Root.Screen
              name="Item"
              component={ItemScreen}
              options={({ route }) => ({
                title: itemTitle(route.params.itemId),
              })}
            />
            <Root.Screen
              name="Topics"
              component={TopicsScreen}
              options={{ title: t('library:topics.title') }}
            />
            <Root.Screen
              name="About"
              component={AboutScreen}
              options={{ title: t('settings:about.title') }}
            />
            <Root.Screen
              name="MicrophoneCheck"
              component={MicrophoneCheckScreen}
              options={{ title: t('exam:check.title') }}
            />
            <Root.Screen
              name="ExamRoom"
              component={ExamRoomScreen}
              options={FULL_SCREEN}
            />
            <Root.Screen
              name="Result"
              component={ResultScreen}
              options={{ title: t('exam:result.title') }}
            />
            <Root.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ title: t('paywall:title') }}
            />
          </>
        ) : (
          <Root.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={FULL_SCREEN}
          />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
