model Payment {
  id           Int          @default(autoincrement())
  order_id     String       @db.Uuid
  shop_id      String       @db.Uuid
  event_id     Int
  kind         LedgerKind
  amount_minor Int
  method_kind  PaymentKind?
  method_label String?
  notice_id    String?      @db.Uuid
  undoes_id    Int?
  member_id    String?      @db.Uuid
  created_at   DateTime     @default(now()) @db.Timestamptz(3)

  order Order @relation(fields: [order_id], references: [id])

  @@id([order_id, id])
  @@map("payments")
}

model TransferNotice {
  id             String      @id @default(uuid()) @db.Uuid
  order_id       String      @db.Uuid
  order_revision Int
  amount_minor   Int
  due_minor      Int
  paid_at        DateTime    @db.Timestamptz(3)
  note           String?
  state          NoticeState @default(pending)
  reject_reason  String?
  created_at     DateTime    @default(now()) @db.Timestamptz(3)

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

enum LedgerKind {
  received
  undone
  given_back
  written_off

  @@map("ledger_kind")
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
