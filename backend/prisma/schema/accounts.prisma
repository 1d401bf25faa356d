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
