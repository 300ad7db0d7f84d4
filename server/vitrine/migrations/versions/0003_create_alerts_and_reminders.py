"""Create alerts and reminders"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "heartbeats",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("running_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "reminder_completions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "inspection",
                "scheduled",
                "daily",
                name="reminderkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_reminder_completions_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder_completions")),
    )
    op.create_index(
        op.f("ix_reminder_completions_owner_id"), "reminder_completions", ["owner_id"], unique=False
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("cabinet_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "tempHigh",
                "tempLow",
                "humHigh",
                "humLow",
                "offline",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=True),
        sa.Column("limit", sa.Double(), nullable=True),
        sa.Column("offline_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cabinet_id"], ["cabinets.id"], name=op.f("fk_alerts_cabinet_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "cabinet_id", "offline_since", name=op.f("uq_alerts_cabinet_id_offline_since")
        ),
    )
    op.create_index(
        op.f("ix_alerts_cabinet_id_type_at"), "alerts", ["cabinet_id", "type", "at"], unique=False
    )
    op.create_index(
        op.f("ix_alerts_owner_id_sequence"), "alerts", ["owner_id", "sequence"], unique=False
    )
    op.create_index(
        "ix_alerts_unread",
        "alerts",
        ["owner_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("cabinet_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "inspection",
                "scheduled",
                "daily",
                name="reminderkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("time_of_day", sa.Text(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("last_completed_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["cabinet_id"],
            ["cabinets.id"],
            name=op.f("fk_reminders_cabinet_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_reminders_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_cabinet_id"), "reminders", ["cabinet_id"], unique=False)
    op.create_index(op.f("ix_reminders_owner_id"), "reminders", ["owner_id"], unique=False)
    op.create_table(
        "alert_mails",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_alert_mails_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", name=op.f("pk_alert_mails")),
    )
    op.create_index(
        op.f("ix_alert_mails_next_attempt_at"),
        "alert_mails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_alert_mails_next_attempt_at"),
        table_name="alert_mails",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("alert_mails")
    op.drop_index(op.f("ix_reminders_owner_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_cabinet_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index("ix_alerts_unread", table_name="alerts", postgresql_where=sa.text("NOT read"))
    op.drop_index(op.f("ix_alerts_owner_id_sequence"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_cabinet_id_type_at"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("ix_reminder_completions_owner_id"), table_name="reminder_completions")
    op.drop_table("reminder_completions")
    op.drop_table("heartbeats")
