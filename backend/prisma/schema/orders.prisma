model OrderCounter {
  shop_id     String @id @db.Uuid
  last_number Int    @default(0)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("order_counters")
}

model Order {
  id                   String      @id @default(uuid()) @db.Uuid
  shop_id              String      @db.Uuid
  number               Int
  revision             Int         @default(1)
  status               OrderStatus @default(awaiting_payment)
  source               OrderSource
  customer_id          String?     @db.Uuid
  customer_name        String
  customer_phone       String?
  customer_email       String?
  customer_unverified  Boolean     @default(false)
  address_snapshot     Json?
  delivery_method_id   String      @db.Uuid
  delivery_method_name String
  pickup               Boolean     @default(false)
  payment_method_id    String      @db.Uuid
  payment_method_label String
  payment_kind         PaymentKind
  subtotal_minor       Int
  delivery_fee_minor   Int
  discount_minor       Int         @default(0)
  free_delivery        Boolean     @default(false)
  total_minor          Int
  paid_minor           Int         @default(0)
  written_off_minor    Int         @default(0)
  balance_minor        Int
  waiting_notices      Int         @default(0)
  note                 String?
  tracking_no          String?
  invoice_token        String      @unique
  link_revision        Int         @default(1)
  idempotency_key      String?
  request_hash         String?
  expires_at           DateTime?   @db.Timestamptz(3)
  confirmed_at         DateTime?   @db.Timestamptz(3)
  created_by           String      @db.Uuid
  created_at           DateTime    @default(now()) @db.Timestamptz(3)
  updated_at           DateTime    @default(now()) @updatedAt @db.Timestamptz(3)

  shop             Shop             @relation(fields: [shop_id], references: [id])
  customer         Customer?        @relation(fields: [customer_id], references: [id])
  delivery_method  DeliveryMethod   @relation(fields: [delivery_method_id], references: [id])
  payment_method   PaymentMethod    @relation(fields: [payment_method_id], references: [id])
  creator          Member           @relation(fields: [created_by], references: [id])
  lines            OrderLine[]
  events           OrderEvent[]
  transfer_notices TransferNotice[]
  payment_attempts PaymentAttempt[]
  payments         Payment[]
  emails           EmailLog[]
  stock_movements  StockMovement[]

  @@unique([shop_id, number])
  @@map("orders")
}

model OrderLine {
  id               String  @default(uuid()) @db.Uuid
  order_id         String  @db.Uuid
  product_id       String  @db.Uuid
  position         Int
  name_snapshot    String
  variant_snapshot String?
  sku_snapshot     String
  unit_price_minor Int
  qty              Int
  line_total_minor Int
  returned_qty     Int     @default(0)

  order   Order   @relation(fields: [order_id], references: [id])
  product Product @relation(fields: [product_id], references: [id])

  @@id([order_id, product_id])
  @@map("order_lines")
}

model OrderEvent {
  id           Int       @default(autoincrement())
  order_id     String    @db.Uuid
  kind         String
  actor        ActorKind
  member_id    String?   @db.Uuid
  detail       String?
  amount_minor Int?
  request_hash String?
  created_at   DateTime  @default(now()) @db.Timestamptz(3)

  order  Order   @relation(fields: [order_id], references: [id])
  member Member? @relation(fields: [member_id], references: [id])

  @@id([order_id, id])
  @@map("order_events")
}

model EmailLog {
  id               String     @id @default(uuid()) @db.Uuid
  order_id         String     @db.Uuid
  kind             EmailKind
  state            EmailState @default(queued)
  attempts         Int        @default(0)
  last_error       String?
  sent_to          String?
  sent_total_minor Int?
  next_attempt_at  DateTime   @default(now()) @db.Timestamptz(3)
  created_at       DateTime   @default(now()) @db.Timestamptz(3)

  order Order @relation(fields: [order_id], references: [id])

  @@map("email_logs")
}

enum OrderSource {
  facebook
  line
  instagram
  other

  @@map("order_source")
}

enum OrderStatus {
  awaiting_payment
  payment_review
  paid
  shipped
  cancelled

  @@map("order_status")
}

enum ActorKind {
  member
  customer
  system

  @@map("actor_kind")
}

enum EmailKind {
  order_placed
  payment_received

  @@map("email_kind")
}

enum EmailState {
  queued
  sent
  failed

  @@map("email_state")
}
