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
