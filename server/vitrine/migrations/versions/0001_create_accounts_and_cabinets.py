"""Create accounts and cabinets"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.LargeBinary(), nullable=False),
        sa.Column("client_ip_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("remaining_attempts", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_ip_hash"), "sign_in_codes", ["client_ip_hash"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_hash"), "sign_in_codes", ["email_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "fr", "de", "zh", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "unit", sa.Enum("C", "F", name="unit", native_enum=False, length=32), nullable=False
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "cabinets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_secret_hash", sa.LargeBinary(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("cigar", "wine", "watch", "tea", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_alert_min", sa.Double(), nullable=False),
        sa.Column("temp_alert_max", sa.Double(), nullable=False),
        sa.Column("hum_alert_min", sa.Double(), nullable=False),
        sa.Column("hum_alert_max", sa.Double(), nullable=False),
        sa.Column("state_version", sa.BigInteger(), nullable=False),
        sa.Column("power_on", sa.Boolean(), nullable=False),
        sa.Column("light_on", sa.Boolean(), nullable=False),
        sa.Column("target_temp_c", sa.Double(), nullable=False),
        sa.Column("target_humidity", sa.Double(), nullable=False),
        sa.Column("last_temp_c", sa.Double(), nullable=True),
        sa.Column("last_humidity", sa.Double(), nullable=True),
        sa.Column("last_reading_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settings_command_id", sa.Uuid(), nullable=True),
        sa.Column("settings_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_cabinets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cabinets")),
        sa.UniqueConstraint("device_secret_hash", name=op.f("uq_cabinets_device_secret_hash")),
    )
    op.create_index(op.f("ix_cabinets_owner_id"), "cabinets", ["owner_id"], unique=False)
    op.create_table(
        "tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_tokens_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tokens")),
    )
    op.create_index(op.f("ix_tokens_owner_id"), "tokens", ["owner_id"], unique=False)
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cabinet_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "power", "light", "setTargets", name="commandtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "acked",
                "failed",
                "timeout",
                name="commandstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ack_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["cabinet_id"], ["cabinets.id"], name=op.f("fk_commands_cabinet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(op.f("ix_commands_cabinet_id"), "commands", ["cabinet_id"], unique=False)
    op.create_table(
        "hourly_readings",
        sa.Column("cabinet_id", sa.Uuid(), nullable=False),
        sa.Column("hour", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_count", sa.Integer(), nullable=False),
        sa.Column("temp_sum", sa.Double(), nullable=False),
        sa.Column("temp_min", sa.Double(), nullable=False),
        sa.Column("temp_max", sa.Double(), nullable=False),
        sa.Column("humidity_sum", sa.Double(), nullable=False),
        sa.Column("humidity_min", sa.Double(), nullable=False),
        sa.Column("humidity_max", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cabinet_id"],
            ["cabinets.id"],
            name=op.f("fk_hourly_readings_cabinet_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("cabinet_id", "hour", name=op.f("pk_hourly_readings")),
    )
    op.create_table(
        "pairings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("cigar", "wine", "watch", "tea", name="category", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("cabinet_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_new_binding", sa.Boolean(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "WIFI_AUTH",
                "NO_HOTSPOT",
                "CLOUD_TIMEOUT",
                "UNKNOWN",
                name="pairingerrorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["cabinet_id"], ["cabinets.id"], name=op.f("fk_pairings_cabinet_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_pairings_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pairings")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_pairings_token_hash")),
    )
    op.create_index(op.f("ix_pairings_cabinet_id"), "pairings", ["cabinet_id"], unique=False)
    op.create_index(op.f("ix_pairings_owner_id"), "pairings", ["owner_id"], unique=False)
    op.create_table(
        "readings",
        sa.Column("cabinet_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=False),
        sa.Column("humidity", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cabinet_id"], ["cabinets.id"], name=op.f("fk_readings_cabinet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("cabinet_id", "at", name=op.f("pk_readings")),
    )


def downgrade() -> None:
    op.drop_table("readings")
    op.drop_index(op.f("ix_pairings_owner_id"), table_name="pairings")
    op.drop_index(op.f("ix_pairings_cabinet_id"), table_name="pairings")
    op.drop_table("pairings")
    op.drop_table("hourly_readings")
    op.drop_index(op.f("ix_commands_cabinet_id"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(op.f("ix_tokens_owner_id"), table_name="tokens")
    op.drop_table("tokens")
    op.drop_index(op.f("ix_cabinets_owner_id"), table_name="cabinets")
    op.drop_table("cabinets")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_email_hash"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_client_ip_hash"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
