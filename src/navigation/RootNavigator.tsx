import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { AddStoreScreen } from '../screens/connection/AddStoreScreen';
import { ConnectStoreScreen } from '../screens/connection/ConnectStoreScreen';
import { ReplaceKeyScreen } from '../screens/connection/ReplaceKeyScreen';
import { SettingsScreen } from '../screens/connection/SettingsScreen';
import { StoreSwitcherScreen } from '../screens/connection/StoreSwitcherScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrdersListScreen } from '../screens/orders/OrdersListScreen';
import { PickListScreen } from '../screens/orders/PickListScreen';
import { PaymentDetailScreen } from '../screens/payments/PaymentDetailScreen';
import { PaymentsListScreen } from '../screens/payments/PaymentsListScreen';
import { ProductDetailScreen } from '../screens/products/ProductDetailScreen';
import { ProductEditorScreen } from '../screens/products/ProductEditorScreen';
import { ProductsListScreen } from '../screens/products/ProductsListScreen';
import { DashboardScreen } from '../screens/sales/DashboardScreen';
import { ReportsScreen } from '../screens/sales/ReportsScreen';
import { SupportListScreen } from '../screens/support/SupportListScreen';
import { TicketThreadScreen } from '../screens/support/TicketThreadScreen';
import { typography } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { HeaderBackButton, HeaderCloseButton } from './HeaderBackButton';
import type { RootStackParamList } from './root.routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const screenOptions: NativeStackNavigationOptions = {
  title: '',
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontFamily: typography.section.fontFamily,
    fontSize: typography.section.fontSize,
    fontWeight: 'normal',
  },
  headerShadowVisible: false,
  // iOS 26 would draw a glass capsule behind buttons that have their own shape.
  headerLeftBackgroundVisible: false,
  headerRightBackgroundVisible: false,
  headerBackVisible: false,
  headerLeft: () => <HeaderBackButton />,
};

const headerlessOptions: NativeStackNavigationOptions = { headerShown: false };
const editorOptions: NativeStackNavigationOptions = { headerLeft: () => <HeaderCloseButton /> };

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.text,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

interface RootNavigatorProps {
  hasStore: boolean;
  initialState?: InitialState;
}

/**
 * `getComponent` lets Metro's inline requires evaluate each screen's module on first use.
 * `getId` gives each record its own screen, so that none inherits another's data or forms.
 */
export function RootNavigator({ hasStore, initialState }: RootNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} initialState={initialState}>
      <Stack.Navigator screenOptions={screenOptions}>
        {hasStore ? (
          <>
            <Stack.Screen
              name="Dashboard"
              getComponent={() => DashboardScreen}
              options={headerlessOptions}
            />
            <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="StoreSwitcher" getComponent={() => StoreSwitcherScreen} />
            <Stack.Screen name="AddStore" getComponent={() => AddStoreScreen} />
            <Stack.Screen name="ReplaceKey" getComponent={() => ReplaceKeyScreen} />
            <Stack.Screen name="OrdersList" getComponent={() => OrdersListScreen} />
            <Stack.Screen
              name="OrderDetail"
              getId={({ params }) => String(params.orderId)}
              getComponent={() => OrderDetailScreen}
            />
            <Stack.Screen name="PickList" getComponent={() => PickListScreen} />
            <Stack.Screen name="ProductsList" getComponent={() => ProductsListScreen} />
            <Stack.Screen
              name="ProductDetail"
              getId={({ params }) => String(params.productId)}
              getComponent={() => ProductDetailScreen}
            />
            <Stack.Screen
              name="ProductEditor"
              getComponent={() => ProductEditorScreen}
              options={editorOptions}
            />
            <Stack.Screen name="PaymentsList" getComponent={() => PaymentsListScreen} />
            <Stack.Screen
              name="PaymentDetail"
              getId={({ params }) => params.paymentId}
              getComponent={() => PaymentDetailScreen}
            />
            <Stack.Screen name="SupportList" getComponent={() => SupportListScreen} />
            <Stack.Screen
              name="TicketThread"
              getId={({ params }) => String(params.ticketId)}
              getComponent={() => TicketThreadScreen}
            />
          </>
        ) : (
          <Stack.Screen
            name="ConnectStore"
            getComponent={() => ConnectStoreScreen}
            options={headerlessOptions}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
