"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_auth_id"), "auth_sessions", ["auth_id"], unique=False)
    op.create_index(op.f("ix_auth_sessions_email"), "auth_sessions", ["email"], unique=False)
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address"), "sign_in_codes", ["client_address"], unique=False
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("handle", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "client",
                "musician",
                "venue",
                "admin",
                name="userrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "zh-Hant", "zh-Hans", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("handle", name=op.f("uq_users_handle")),
    )
    op.create_index(op.f("ix_users_status"), "users", ["status"], unique=False)
    op.create_table(
        "weather_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "warning",
            sa.Enum(
                "typhoon", "black_rainstorm", name="weatherwarning", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_periods")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "document_viewed",
                "verification_approved",
                "verification_rejected",
                "flag_dismissed",
                "message_released",
                "content_removed",
                "user_suspended",
                "user_reinstated",
                "report_upheld",
                "report_dismissed",
                "weather_recorded",
                "weather_corrected",
                "weather_withdrawn",
                "claim_approved",
                "claim_rejected",
                "payouts_exported",
                "payout_paid",
                "payout_failed",
                "admin_granted",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("amount_hkd", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_audit_entries_subject_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_created_at"),
        "audit_entries",
        ["action", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at"), "audit_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_user_id_created_at"),
        "audit_entries",
        ["subject_user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_calendar_feeds_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feeds_token")),
    )
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "message",
                "image",
                "profile",
                "review",
                "booking",
                name="flagtarget",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "contact_details",
                "off_platform_payment",
                "harassment",
                "threat",
                "scam",
                "nudity",
                "qr_code",
                "repeated_blocks",
                "review_requested",
                "spam",
                "impersonation",
                "other",
                "capture_failed",
                name="flagreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "resolved", name="flagstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_flags_reporter_id")),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_flags_subject_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
    )
    op.create_index(
        "ix_flags_queue",
        "flags",
        [sa.literal_column("severity DESC"), "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(op.f("ix_flags_reporter_id"), "flags", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_flags_subject_user_id"), "flags", ["subject_user_id"], unique=False)
    op.create_index(op.f("ix_flags_target_id"), "flags", ["target_id"], unique=False)
    op.create_table(
        "media_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum("public", "chat", name="imagepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "approved", "refused", name="imagestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "contact_details",
                "off_platform_payment",
                "harassment",
                "threat",
                "scam",
                "nudity",
                "qr_code",
                name="blockreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("screening_failure_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attachment_count", sa.Integer(), nullable=False),
        sa.Column("delete_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_images_owner_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_media_images_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_images")),
    )
    op.create_index(op.f("ix_media_images_delete_at"), "media_images", ["delete_at"], unique=False)
    op.create_index(op.f("ix_media_images_owner_id"), "media_images", ["owner_id"], unique=False)
    op.create_index(op.f("ix_media_images_retry_at"), "media_images", ["retry_at"], unique=False)
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "reminders",
                "messages",
                "tickets",
                "payments",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "bookings",
                "reminders",
                "messages",
                "tickets",
                "payments",
                "account",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tone",
            sa.Enum(
                "info",
                "success",
                "warning",
                "error",
                name="notificationtone",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "subject_type",
            sa.Enum(
                "booking",
                "ticket",
                "event",
                "thread",
                "tickets",
                "earnings",
                "verification",
                "account",
                name="subjecttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["named_user_id"], ["users.id"], name=op.f("fk_notifications_named_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_email_due_at"),
        "notifications",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_named_user_id"), "notifications", ["named_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payer_id", sa.Uuid(), nullable=False),
        sa.Column("payee_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target_hkd", sa.Integer(), nullable=True),
        sa.Column("settle_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("source_reference", sa.Text(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.Column("payable_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["payee_id"], ["users.id"], name=op.f("fk_payments_payee_id")),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_payments_payer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(op.f("ix_payments_payee_id"), "payments", ["payee_id"], unique=False)
    op.create_index(
        op.f("ix_payments_payer_id_created_at"),
        "payments",
        ["payer_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_settle_at"),
        "payments",
        ["settle_at"],
        unique=False,
        postgresql_where=sa.text("settle_at IS NOT NULL"),
    )
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("musician", "venue", name="providerkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("instruments", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=True),
        sa.Column(
            "district",
            sa.Enum(
                "central_western",
                "wan_chai",
                "eastern",
                "southern",
                "yau_tsim_mong",
                "sham_shui_po",
                "kowloon_city",
                "wong_tai_sin",
                "kwun_tong",
                "kwai_tsing",
                "tsuen_wan",
                "tuen_mun",
                "yuen_long",
                "north",
                "tai_po",
                "sha_tin",
                "sai_kung",
                "islands",
                name="district",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column(
            "ranking_score",
            sa.Double(),
            sa.Computed("(rating_avg * rating_count + 4 * 5) / (rating_count + 5)", persisted=True),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_concepts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_providers_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
        sa.UniqueConstraint("user_id", name=op.f("uq_providers_user_id")),
    )
    op.create_index(
        op.f("ix_providers_kind_district"), "providers", ["kind", "district"], unique=False
    )
    op.create_index(
        "ix_providers_ranking",
        "providers",
        ["kind", sa.literal_column("ranking_score DESC"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_providers_search_concepts"),
        "providers",
        ["search_concepts"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "hold",
                "booking",
                "time_block",
                "event",
                name="reservationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "period",
            postgresql.TSTZRANGE(),
            sa.Computed("tstzrange(starts_at, ends_at)", persisted=True),
            nullable=False,
        ),
        sa.Column("layer", sa.Integer(), server_default="0", nullable=False),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=True),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("resource_id"), "="),
            (sa.column("period"), "&&"),
            (sa.column("layer"), "="),
            using="gist",
            name="ex_reservations_overlap",
        ),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_reservations_positive_duration")),
        sa.ForeignKeyConstraint(
            ["holder_id"], ["users.id"], name=op.f("fk_reservations_holder_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(
        op.f("ix_reservations_resource_id_expires_at"),
        "reservations",
        ["resource_id", "expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("processor_card_id", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
        sa.UniqueConstraint("processor_card_id", name=op.f("uq_saved_cards_processor_card_id")),
    )
    op.create_index(op.f("ix_saved_cards_user_id"), "saved_cards", ["user_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("screening_failure_count", sa.Integer(), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["creator_id"], ["users.id"], name=op.f("fk_threads_creator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(
        op.f("ix_threads_creator_id_created_at"),
        "threads",
        ["creator_id", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_threads_retry_at"), "threads", ["retry_at"], unique=False)
    op.create_table(
        "user_blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_user_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_user_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_user_blocks")),
    )
    op.create_index(op.f("ix_user_blocks_blocked_id"), "user_blocks", ["blocked_id"], unique=False)
    op.create_table(
        "authorizations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "declined",
                "authorized",
                "captured",
                "voided",
                name="authorizationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "active",
                "standby",
                "superseded",
                name="authorizationrole",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_hkd", sa.Integer(), nullable=False),
        sa.Column("captured_hkd", sa.Integer(), nullable=False),
        sa.Column("refunded_hkd", sa.Integer(), nullable=False),
        sa.Column("source_reference", sa.Text(), nullable=False),
        sa.Column("is_source_reusable", sa.Boolean(), nullable=False),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column("processor_id", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "0 <= refunded_hkd AND refunded_hkd <= captured_hkd AND captured_hkd <= amount_hkd",
            name=op.f("ck_authorizations_amounts"),
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_authorizations_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_authorizations")),
    )
    op.create_index(
        op.f("ix_authorizations_payment_id"), "authorizations", ["payment_id"], unique=False
    )
    op.create_table(
        "offerings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("service", "room", name="offeringkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.Column("price_rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "location_type",
            sa.Enum(
                "provider", "client", "online", name="locationtype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("access_instructions", sa.Text(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("instant_booking", sa.Boolean(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=True),
        sa.Column(
            "room_type",
            sa.Enum(
                "band",
                "drum",
                "recording",
                "rehearsal",
                "livehouse",
                "cafe",
                name="roomtype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("amenities", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("min_hours", sa.Integer(), nullable=True),
        sa.Column("max_hours", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_offerings_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offerings")),
    )
    op.create_index(op.f("ix_offerings_provider_id"), "offerings", ["provider_id"], unique=False)
    op.create_table(
        "payout_accounts",
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_payout_accounts_provider_id")
        ),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_payout_accounts")),
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("payout_date", sa.Date(), nullable=False),
        sa.Column("amount_hkd", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "paid", "failed", name="payoutstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("failure_reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.CheckConstraint("amount_hkd > 0", name=op.f("ck_payouts_positive_amount")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_payouts_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint(
            "provider_id", "payout_date", name=op.f("uq_payouts_provider_id_payout_date")
        ),
    )
    op.create_index(
        op.f("ix_payouts_state_payout_date"), "payouts", ["state", "payout_date"], unique=False
    )
    op.create_table(
        "thread_members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("last_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_thread_members_peer_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_thread_members_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", "peer_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        op.f("ix_thread_members_thread_id"), "thread_members", ["thread_id"], unique=False
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_at"),
        "thread_members",
        ["user_id", "last_at"],
        unique=False,
    )
    op.create_table(
        "verification_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "identity_card",
                "passport",
                "business_registration",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("document_key", sa.Text(), nullable=True),
        sa.Column("delete_document_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "replaced",
                name="submissionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "unreadable",
                "name_mismatch",
                "expired",
                "wrong_document",
                "not_genuine",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("rejection_note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_verification_submissions_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_submissions")),
    )
    op.create_index(
        op.f("ix_verification_submissions_delete_document_at"),
        "verification_submissions",
        ["delete_document_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_provider_id"),
        "verification_submissions",
        ["provider_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_verification_submissions_state_sequence_number"),
        "verification_submissions",
        ["state", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "availability_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.Column("slot_min", sa.Integer(), nullable=False),
        sa.CheckConstraint("slot_min > 0", name=op.f("ck_availability_rules_slot_min")),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name=op.f("ck_availability_rules_weekday")),
        sa.ForeignKeyConstraint(
            ["offering_id"],
            ["offerings.id"],
            name=op.f("fk_availability_rules_offering_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_rules")),
    )
    op.create_index(
        op.f("ix_availability_rules_offering_id"),
        "availability_rules",
        ["offering_id"],
        unique=False,
    )
    op.create_table(
        "blackouts",
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offering_id"],
            ["offerings.id"],
            name=op.f("fk_blackouts_offering_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("offering_id", "date", name=op.f("pk_blackouts")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "cancelled", name="eventstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_events_positive_duration")),
        sa.ForeignKeyConstraint(
            ["image_id"], ["media_images.id"], name=op.f("fk_events_image_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_events_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["offerings.id"], name=op.f("fk_events_room_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["providers.id"], name=op.f("fk_events_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_events_reservation_id")),
    )
    op.create_index(op.f("ix_events_image_id"), "events", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_events_remind_at"),
        "events",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_events_room_id"), "events", ["room_id"], unique=False)
    op.create_index(
        op.f("ix_events_status_starts_at"), "events", ["status", "starts_at"], unique=False
    )
    op.create_index(
        op.f("ix_events_venue_id_starts_at"), "events", ["venue_id", "starts_at"], unique=False
    )
    op.create_table(
        "gateway_operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("authorization_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "authorize",
                "capture",
                "void",
                "refund",
                name="operationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_hkd", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "succeeded",
                "declined",
                name="operationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["authorization_id"],
            ["authorizations.id"],
            name=op.f("fk_gateway_operations_authorization_id"),
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_gateway_operations_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateway_operations")),
    )
    op.create_index(
        op.f("ix_gateway_operations_payment_id"), "gateway_operations", ["payment_id"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "accepted",
                "declined",
                "withdrawn",
                name="offerstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_offers_offering_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_offers_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_offers_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
    )
    op.create_index(op.f("ix_offers_offering_id"), "offers", ["offering_id"], unique=False)
    op.create_index(op.f("ix_offers_recipient_id"), "offers", ["recipient_id"], unique=False)
    op.create_index(op.f("ix_offers_sender_id"), "offers", ["sender_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "confirmed",
                "declined",
                "cancelled",
                "completed",
                "refunded",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "last_event",
            sa.Enum(
                "accepted",
                "declined",
                "expired",
                "cancelled_by_client",
                "cancelled_by_provider",
                "cancelled_by_admin",
                "cancelled_unpaid",
                "cancelled_for_weather",
                "completed",
                "reopened",
                "problem_upheld",
                name="bookingevent",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.Column(
            "location_type",
            sa.Enum(
                "provider", "client", "online", name="locationtype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("reschedule_count", sa.Integer(), nullable=False),
        sa.Column("weather_period_id", sa.Uuid(), nullable=True),
        sa.Column(
            "weather_claim_state",
            sa.Enum("open", "rejected", name="weatherclaimstate", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reschedule_hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renew_authorization_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_payment_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("capture_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("complete_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "next_deadline_at",
            sa.DateTime(timezone=True),
            sa.Computed(
                "LEAST(request_expires_at, reschedule_hold_expires_at, renew_authorization_at, check_payment_at, payment_due_at, capture_at, remind_at, complete_at)",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_bookings_client_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_bookings_offer_id")),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_bookings_offering_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_bookings_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_bookings_provider_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_bookings_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["weather_period_id"],
            ["weather_periods.id"],
            name=op.f("fk_bookings_weather_period_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("offer_id", name=op.f("uq_bookings_offer_id")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_bookings_payment_id")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_bookings_reservation_id")),
    )
    op.create_index(
        op.f("ix_bookings_client_id_starts_at"),
        "bookings",
        ["client_id", "starts_at"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_ends_at"), "bookings", ["ends_at"], unique=False)
    op.create_index(
        op.f("ix_bookings_next_deadline_at"),
        "bookings",
        ["next_deadline_at"],
        unique=False,
        postgresql_where=sa.text("next_deadline_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_bookings_offering_id"), "bookings", ["offering_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_provider_id_request_expires_at"),
        "bookings",
        ["provider_id", "request_expires_at"],
        unique=False,
        postgresql_where=sa.text("request_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_provider_id_starts_at"),
        "bookings",
        ["provider_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_series_id"),
        "bookings",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_status_weather_period_id"),
        "bookings",
        ["status", "weather_period_id"],
        unique=False,
        postgresql_where=sa.text("weather_period_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_weather_claim_state"),
        "bookings",
        ["weather_claim_state"],
        unique=False,
        postgresql_where=sa.text("weather_claim_state IS NOT NULL"),
    )
    op.create_table(
        "entry_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.Column("quota", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_entry_types_event_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entry_types")),
    )
    op.create_index(op.f("ix_entry_types_event_id"), "entry_types", ["event_id"], unique=False)
    op.create_table(
        "holds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["users.id"], name=op.f("fk_holds_client_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_holds_offer_id")),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["offerings.id"], name=op.f("fk_holds_offering_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_holds_payment_id")),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_holds_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holds")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_holds_reservation_id")),
    )
    op.create_index(op.f("ix_holds_client_id"), "holds", ["client_id"], unique=False)
    op.create_index(op.f("ix_holds_expires_at"), "holds", ["expires_at"], unique=False)
    op.create_index(op.f("ix_holds_offer_id"), "holds", ["offer_id"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("operation_id", sa.Uuid(), nullable=False),
        sa.Column("payee_id", sa.Uuid(), nullable=False),
        sa.Column("gross_hkd", sa.Integer(), nullable=False),
        sa.Column("fee_hkd", sa.Integer(), nullable=False),
        sa.Column("net_hkd", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "gross_hkd = fee_hkd + net_hkd", name=op.f("ck_ledger_entries_balanced")
        ),
        sa.ForeignKeyConstraint(
            ["operation_id"], ["gateway_operations.id"], name=op.f("fk_ledger_entries_operation_id")
        ),
        sa.ForeignKeyConstraint(
            ["payee_id"], ["users.id"], name=op.f("fk_ledger_entries_payee_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_ledger_entries_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("operation_id", name=op.f("uq_ledger_entries_operation_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_payee_id_created_at"),
        "ledger_entries",
        ["payee_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ledger_entries_payment_id"), "ledger_entries", ["payment_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "image",
                "offer",
                "removed",
                name="messagekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column("offer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "sent", "blocked", name="messagestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "contact_details",
                "off_platform_payment",
                "harassment",
                "threat",
                "scam",
                "nudity",
                "qr_code",
                name="blockreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_review_requested", sa.Boolean(), nullable=False),
        sa.Column("is_discarded", sa.Boolean(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["media_images.id"],
            name=op.f("fk_messages_image_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_messages_offer_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(op.f("ix_messages_image_id"), "messages", ["image_id"], unique=False)
    op.create_index(
        op.f("ix_messages_offer_id"),
        "messages",
        ["offer_id"],
        unique=False,
        postgresql_where=sa.text("offer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_posted_at"),
        "messages",
        ["sender_id", "posted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_thread_id"),
        "messages",
        ["thread_id"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "released",
                "confirmed",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_orders_event_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_orders_payment_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_orders_payment_id")),
    )
    op.create_index(
        op.f("ix_orders_event_id_status"), "orders", ["event_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_orders_expires_at"),
        "orders",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_table(
        "held_occurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hold_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["hold_id"], ["holds.id"], name=op.f("fk_held_occurrences_hold_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_held_occurrences_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_held_occurrences")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_held_occurrences_reservation_id")),
    )
    op.create_index(
        op.f("ix_held_occurrences_hold_id"), "held_occurrences", ["hold_id"], unique=False
    )
    op.create_table(
        "order_items",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("entry_type_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_type_id"], ["entry_types.id"], name=op.f("fk_order_items_entry_type_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.PrimaryKeyConstraint("order_id", "entry_type_id", name=op.f("pk_order_items")),
    )
    op.create_index(
        op.f("ix_order_items_entry_type_id"), "order_items", ["entry_type_id"], unique=False
    )
    op.create_table(
        "problem_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "no_show",
                "cut_short",
                "not_as_described",
                "unsafe",
                "other",
                name="problemreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open", "upheld", "dismissed", name="problemstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("refund_hkd", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_problem_reports_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_problem_reports")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_problem_reports_booking_id")),
    )
    op.create_index(
        op.f("ix_problem_reports_state_created_at"),
        "problem_reports",
        ["state", "created_at"],
        unique=False,
    )
    op.create_table(
        "reschedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=True),
        sa.Column("authorization_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("price_hkd", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["authorization_id"],
            ["authorizations.id"],
            name=op.f("fk_reschedules_authorization_id"),
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reschedules_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["reservation_id"],
            ["reservations.id"],
            name=op.f("fk_reschedules_reservation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reschedules")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_reschedules_booking_id")),
        sa.UniqueConstraint("reservation_id", name=op.f("uq_reschedules_reservation_id")),
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_reviews_stars")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_reviews_author_id")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reviews_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_reviews_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_reviews_booking_id")),
    )
    op.create_index(op.f("ix_reviews_author_id"), "reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reviews_provider_id_created_at"),
        "reviews",
        ["provider_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("entry_type_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "valid",
                "transferred",
                "used",
                "refunded",
                name="ticketstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("scan_id", sa.Uuid(), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_type_id"], ["entry_types.id"], name=op.f("fk_tickets_entry_type_id")
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_tickets_event_id")),
        sa.ForeignKeyConstraint(["holder_id"], ["users.id"], name=op.f("fk_tickets_holder_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_tickets_order_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_tickets_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("code", name=op.f("uq_tickets_code")),
    )
    op.create_index(op.f("ix_tickets_entry_type_id"), "tickets", ["entry_type_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_event_id_status_entry_type_id"),
        "tickets",
        ["event_id", "status", "entry_type_id"],
        unique=False,
    )
    op.create_index(op.f("ix_tickets_holder_id"), "tickets", ["holder_id"], unique=False)
    op.create_index(op.f("ix_tickets_order_id"), "tickets", ["order_id"], unique=False)


def downgrade() -> None:
    op.drop_table("tickets")
    op.drop_table("reviews")
    op.drop_table("reschedules")
    op.drop_table("problem_reports")
    op.drop_table("order_items")
    op.drop_table("held_occurrences")
    op.drop_table("orders")
    op.drop_table("messages")
    op.drop_table("ledger_entries")
    op.drop_table("holds")
    op.drop_table("entry_types")
    op.drop_table("bookings")
    op.drop_table("offers")
    op.drop_table("gateway_operations")
    op.drop_table("events")
    op.drop_table("blackouts")
    op.drop_table("availability_rules")
    op.drop_table("verification_submissions")
    op.drop_table("thread_members")
    op.drop_table("payouts")
    op.drop_table("payout_accounts")
    op.drop_table("offerings")
    op.drop_table("authorizations")
    op.drop_table("user_blocks")
    op.drop_table("threads")
    op.drop_table("saved_cards")
    op.drop_table("reservations")
    op.drop_table("providers")
    op.drop_table("payments")
    op.drop_table("notifications")
    op.drop_table("notification_preferences")
    op.drop_table("media_images")
    op.drop_table("flags")
    op.drop_table("calendar_feeds")
    op.drop_table("audit_entries")
    op.drop_table("weather_periods")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("auth_sessions")
