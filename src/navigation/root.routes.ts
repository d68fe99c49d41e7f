import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OrderSummary } from '../features/orders/orders.schema';
import type { Payment } from '../features/payments/payments.schema';
import type { ProductSummary } from '../features/products/products.schema';
import type { TicketSummary } from '../features/support/support.schema';

/** A detail route's `summary` is the list row, which it shows until its own response arrives. */
export type RootStackParamList = {
  ConnectStore: undefined;

  Dashboard: undefined;
  Reports: undefined;
  Settings: undefined;
  StoreSwitcher: undefined;
  AddStore: undefined;
  ReplaceKey: undefined;

  OrdersList: undefined;
  OrderDetail: { orderId: number; summary?: OrderSummary };
  PickList: undefined;

  ProductsList: undefined;
  ProductDetail: { productId: number; summary?: ProductSummary };
  /** Without `productId`, creates a product. */
  ProductEditor: { productId?: number };

  PaymentsList: undefined;
  PaymentDetail: { paymentId: string; summary?: Payment };

  SupportList: undefined;
  TicketThread: { ticketId: number; summary?: TicketSummary };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation's documented way to type `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
