import { FaultRegistry } from './faults/FaultRegistry';
import type { IdempotencyRecord } from './http/idempotency';
import { addImage, type ImageRecord } from './media/image.record';
import {
  addOrder,
  addOrderNote,
  type OrderNoteRecord,
  type OrderOverrides,
  type OrderRecord,
} from './orders/order.record';
import { addCategory, type CategoryRecord } from './products/category.record';
import {
  addProduct,
  addVariation,
  type ProductRecord,
  type VariationRecord,
} from './products/product.record';
import { createStoreSettings, type StoreSettings } from './store/storeSettings';
import {
  addTicket,
  addTicketMessage,
  type TicketMessageRecord,
  type TicketOverrides,
  type TicketRecord,
} from './support/ticket.record';

interface LoggedRequest {
  method: string;
  /** The route without its namespace, such as `/orders/7/status`. */
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** The parsed body of a JSON request, otherwise `undefined`. */
  body: unknown;
}

interface LoggedMail {
  to: string;
  subject: string;
  body: string;
}

/** The state of one store. Tests read and mutate it directly. */
export class FakeStore {
  readonly settings: StoreSettings;
  readonly orders: OrderRecord[] = [];
  readonly products: ProductRecord[] = [];
  readonly categories: CategoryRecord[] = [];
  readonly images: ImageRecord[] = [];
  readonly tickets: TicketRecord[] = [];
  readonly requests: LoggedRequest[] = [];
  readonly mails: LoggedMail[] = [];
  readonly faults = new FaultRegistry();
  readonly idempotencyRecords = new Map<string, IdempotencyRecord>();
  /** The origin at which the latest request reached the server. Image URLs use it. */
  serverOrigin = '';
  private lastId = 0;

  constructor(settings: Partial<StoreSettings> = {}) {
    this.settings = createStoreSettings(settings);
  }

  get host(): string {
    return new URL(this.settings.baseUrl).host;
  }

  /** All record types share one sequence, so an id of the wrong type matches no record. */
  allocateId(): number {
    this.lastId += 1;
    return this.lastId;
  }

  addOrder(overrides: OrderOverrides = {}): OrderRecord {
    return addOrder(this, overrides);
  }

  addOrderNote(order: OrderRecord, overrides: Partial<OrderNoteRecord> = {}): OrderNoteRecord {
    return addOrderNote(this, order, overrides);
  }

  addProduct(overrides: Partial<ProductRecord> = {}): ProductRecord {
    return addProduct(this, overrides);
  }

  addVariation(product: ProductRecord, overrides: Partial<VariationRecord> = {}): VariationRecord {
    return addVariation(this, product, overrides);
  }

  addCategory(overrides: Partial<CategoryRecord> = {}): CategoryRecord {
    return addCategory(this, overrides);
  }

  addImage(overrides: Partial<ImageRecord> = {}): ImageRecord {
    return addImage(this, overrides);
  }

  addTicket(overrides: TicketOverrides = {}): TicketRecord {
    return addTicket(this, overrides);
  }

  addTicketMessage(
    ticket: TicketRecord,
    overrides: Partial<TicketMessageRecord> = {},
  ): TicketMessageRecord {
    return addTicketMessage(this, ticket, overrides);
  }
}
