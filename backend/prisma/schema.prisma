// The tables as the Prisma client sees them. The SQL in migrations/ creates
// them, with the constraints, indexes and search columns that Prisma lacks.

generator client {
  provider     = "prisma-client"
  engineType   = "client"
  output       = "../src/generated/prisma"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
  url      = env("DATABASE_URL")
}

model Installation {
  id             Boolean          @id @default(true)
  kind           InstallationKind
  session_secret String

  @@map("installation")
}

model SetupLink {
  token_hash String   @id
  expires_at DateTime @db.Timestamptz(3)

  @@map("setup_links")
}

model Shop {
  id                   String       @id @default(uuid()) @db.Uuid
  name                 String
  logo_url             String?
  currency             String       @db.Char(3)
  contact_email        String
  contact_phone        String?
  country              String       @db.Char(2)
  time_zone            String
  language             LanguageCode
  unpaid_limit_minutes Int?
  catalogue_version    Int          @default(0)
  created_at           DateTime     @default(now()) @db.Timestamptz(3)

  order_counter    OrderCounter?
  members          Member[]
  pictures         Picture[]
  products         Product[]
  customers        Customer[]
  delivery_methods DeliveryMethod[]
  payment_methods  PaymentMethod[]
  orders           Order[]
  storefront_keys  StorefrontKey[]
  reservations     Reservation[]

  @@map("shops")
}

model OrderCounter {
  shop_id     String @id @db.Uuid
  last_number Int    @default(0)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("order_counters")
}

model User {
  id            String   @id @default(uuid()) @db.Uuid
  email         String   @unique
  password_hash String
  created_at    DateTime @default(now()) @db.Timestamptz(3)

  members Member[]

  @@map("users")
}

model Member {
  id           String     @id @default(uuid()) @db.Uuid
  shop_id      String     @db.Uuid
  auth_user_id String     @db.Uuid
  name         String
  role         MemberRole
  removed_at   DateTime?  @db.Timestamptz(3)
  created_at   DateTime   @default(now()) @db.Timestamptz(3)

  shop            Shop            @relation(fields: [shop_id], references: [id])
  user            User            @relation(fields: [auth_user_id], references: [id])
  sessions        Session[]
  orders          Order[]
  order_events    OrderEvent[]
  stock_movements StockMovement[]

  @@map("members")
}

model Session {
  token_hash String   @id
  member_id  String   @db.Uuid
  expires_at DateTime @db.Timestamptz(3)

  member Member @relation(fields: [member_id], references: [id])

  @@map("sessions")
}

model Picture {
  id           String   @id @default(uuid()) @db.Uuid
  shop_id      String   @db.Uuid
  content_type String
  bytes        Bytes
  created_at   DateTime @default(now()) @db.Timestamptz(3)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("pictures")
}

model Product {
  id             String   @id @default(uuid()) @db.Uuid
  shop_id        String   @db.Uuid
  position       Int      @default(autoincrement())
  sku            String   @default("")
  name           String
  variant        String?
  price_minor    Int
  image_url      String?
  stock_on_hand  Int      @default(0)
  stock_reserved Int      @default(0)
  active         Boolean  @default(true)
  import_key     String?
  updated_at     DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  shop              Shop              @relation(fields: [shop_id], references: [id])
  order_lines       OrderLine[]
  reservation_lines ReservationLine[]
  stock_movements   StockMovement[]

  @@map("products")
}

model Customer {
  id         String   @id @default(uuid()) @db.Uuid
  shop_id    String   @db.Uuid
  name       String
  phone      String
  email      String?
  created_at DateTime @default(now()) @db.Timestamptz(3)
  updated_at DateTime @default(now()) @updatedAt @db.Timestamptz(3)

  shop      Shop      @relation(fields: [shop_id], references: [id])
  addresses Address[]
  orders    Order[]

  @@unique([shop_id, phone])
  @@map("customers")
}

model Address {
  id              String   @id @default(uuid()) @db.Uuid
  customer_id     String   @db.Uuid
  line1           String
  subdistrict     String?
  district        String?
  province        String
  postcode        String
  country         String   @db.Char(2)
  recipient_name  String?
  recipient_phone String?
  fingerprint     String
  last_used_at    DateTime @default(now()) @db.Timestamptz(3)

  customer Customer @relation(fields: [customer_id], references: [id], onDelete: Cascade)

  @@unique([customer_id, fingerprint])
  @@map("addresses")
}

model DeliveryMethod {
  id        String  @id @default(uuid()) @db.Uuid
  shop_id   String  @db.Uuid
  position  Int     @default(autoincrement())
  name      String
  fee_minor Int
  active    Boolean @default(true)

  shop   Shop    @relation(fields: [shop_id], references: [id])
  orders Order[]

  @@map("delivery_methods")
}

model PaymentMethod {
  id             String      @id @default(uuid()) @db.Uuid
  shop_id        String      @db.Uuid
  position       Int         @default(autoincrement())
  kind           PaymentKind
  label          String
  bank_name      String?
  account_name   String?
  account_number String?
  promptpay_id   String?
  active         Boolean     @default(true)

  shop   Shop    @relation(fields: [shop_id], references: [id])
  orders Order[]

  @@map("payment_methods")
}

model Order {
  id                   String      @id @default(uuid()) @db.Uuid
  shop_id              String      @db.Uuid
  number               Int
  revision             Int         @default(1)
  status               OrderStatus @default(awaiting_payment)
  source               OrderSource
  customer_id          String      @db.Uuid
  customer_name        String
  customer_phone       String
  address_snapshot     Json
  delivery_method_id   String      @db.Uuid
  delivery_method_name String
  payment_method_id    String      @db.Uuid
  payment_method_label String
  subtotal_minor       Int
  delivery_fee_minor   Int
  discount_minor       Int         @default(0)
  total_minor          Int
  note                 String?
  tracking_no          String?
  invoice_token        String      @unique
  idempotency_key      String?
  request_hash         String?
  expires_at           DateTime?   @db.Timestamptz(3)
  created_by           String      @db.Uuid
  created_at           DateTime    @default(now()) @db.Timestamptz(3)
  updated_at           DateTime    @default(now()) @updatedAt @db.Timestamptz(3)

  shop             Shop             @relation(fields: [shop_id], references: [id])
  customer         Customer         @relation(fields: [customer_id], references: [id])
  delivery_method  DeliveryMethod   @relation(fields: [delivery_method_id], references: [id])
  payment_method   PaymentMethod    @relation(fields: [payment_method_id], references: [id])
  creator          Member           @relation(fields: [created_by], references: [id])
  lines            OrderLine[]
  events           OrderEvent[]
  transfer_notices TransferNotice[]
  payment_attempts PaymentAttempt[]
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

  order   Order   @relation(fields: [order_id], references: [id])
  product Product @relation(fields: [product_id], references: [id])

  @@id([order_id, product_id])
  @@map("order_lines")
}

model OrderEvent {
  id         Int       @default(autoincrement())
  order_id   String    @db.Uuid
  kind       String
  actor      ActorKind
  member_id  String?   @db.Uuid
  detail     String?
  created_at DateTime  @default(now()) @db.Timestamptz(3)

  order  Order   @relation(fields: [order_id], references: [id])
  member Member? @relation(fields: [member_id], references: [id])

  @@id([order_id, id])
  @@map("order_events")
}

model TransferNotice {
  id            String      @id @default(uuid()) @db.Uuid
  order_id      String      @db.Uuid
  amount_minor  Int
  paid_at       DateTime    @db.Timestamptz(3)
  note          String?
  state         NoticeState @default(pending)
  reject_reason String?
  created_at    DateTime    @default(now()) @db.Timestamptz(3)

  order Order @relation(fields: [order_id], references: [id])
  slip  Slip?

  @@map("transfer_notices")
}

model Slip {
  notice_id      String  @id @db.Uuid
  content_type   String
  bytes          Bytes
  upload_hash    String
  bank_reference String?

  notice TransferNotice @relation(fields: [notice_id], references: [id])

  @@map("slips")
}

model PaymentAttempt {
  id             String       @id @default(uuid()) @db.Uuid
  order_id       String       @db.Uuid
  order_revision Int
  provider_ref   String       @unique
  state          AttemptState @default(created)
  amount_minor   Int
  stray          Boolean      @default(false)
  next_check_at  DateTime?    @db.Timestamptz(3)
  created_at     DateTime     @default(now()) @db.Timestamptz(3)

  order Order @relation(fields: [order_id], references: [id])

  @@map("payment_attempts")
}

model EmailLog {
  id              String     @id @default(uuid()) @db.Uuid
  order_id        String     @db.Uuid
  kind            EmailKind
  state           EmailState @default(queued)
  attempts        Int        @default(0)
  last_error      String?
  next_attempt_at DateTime   @default(now()) @db.Timestamptz(3)
  created_at      DateTime   @default(now()) @db.Timestamptz(3)

  order Order @relation(fields: [order_id], references: [id])

  @@map("email_logs")
}

model StorefrontKey {
  id         String   @id @default(uuid()) @db.Uuid
  shop_id    String   @db.Uuid
  label      String?
  key_hash   String   @unique
  hint       String
  created_at DateTime @default(now()) @db.Timestamptz(3)

  shop Shop @relation(fields: [shop_id], references: [id])

  @@map("storefront_keys")
}

model Reservation {
  id         String           @id @default(uuid()) @db.Uuid
  shop_id    String           @db.Uuid
  reference  String
  state      ReservationState @default(held)
  expires_at DateTime         @db.Timestamptz(3)
  created_at DateTime         @default(now()) @db.Timestamptz(3)

  shop            Shop              @relation(fields: [shop_id], references: [id])
  lines           ReservationLine[]
  stock_movements StockMovement[]

  @@unique([shop_id, reference])
  @@map("reservations")
}

model ReservationLine {
  reservation_id String @db.Uuid
  product_id     String @db.Uuid
  qty            Int

  reservation Reservation @relation(fields: [reservation_id], references: [id])
  product     Product     @relation(fields: [product_id], references: [id])

  @@id([reservation_id, product_id])
  @@map("reservation_lines")
}

model StockMovement {
  id              Int          @default(autoincrement())
  product_id      String       @db.Uuid
  kind            MovementKind
  on_hand_delta   Int
  reserved_delta  Int
  order_id        String?      @db.Uuid
  reservation_id  String?      @db.Uuid
  member_id       String?      @db.Uuid
  reason          String?
  idempotency_key String?
  created_at      DateTime     @default(now()) @db.Timestamptz(3)

  product     Product      @relation(fields: [product_id], references: [id])
  order       Order?       @relation(fields: [order_id], references: [id])
  reservation Reservation? @relation(fields: [reservation_id], references: [id])
  member      Member?      @relation(fields: [member_id], references: [id])

  @@id([product_id, id])
  @@map("stock_movements")
}

enum InstallationKind {
  demo
  shop

  @@map("installation_kind")
}

enum MemberRole {
  owner
  staff

  @@map("member_role")
}

enum LanguageCode {
  en
  th

  @@map("language_code")
}

enum PaymentKind {
  bank_transfer
  online

  @@map("payment_kind")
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

enum NoticeState {
  pending
  accepted
  rejected

  @@map("notice_state")
}

enum AttemptState {
  created
  approved
  captured
  failed

  @@map("attempt_state")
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

enum ReservationState {
  held
  committed
  released
  lapsed

  @@map("reservation_state")
}

enum MovementKind {
  open
  adjust
  reserve
  release
  sell

  @@map("movement_kind")
}
