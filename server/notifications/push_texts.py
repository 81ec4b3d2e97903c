"""Push text is shown on a locked screen, so it is fixed: no name, value or message content."""

from accounts.models import User
from notifications.models import Notification

Kind = Notification.Kind

ENGLISH_TEXTS: dict[str, str] = {
    Kind.CONSULTATION_ASSIGNED: "Your question has been accepted.",
    Kind.CONSULTATION_MESSAGE: "You have a new message.",
    Kind.CONSULTATION_CLOSED: "A conversation has been closed.",
    Kind.CONSULTATION_ESCALATED: "A question has been waiting for over 24 hours.",
    Kind.CARE_PLAN_STARTED: "Your plan has started.",
    Kind.CARE_PLAN_ENDED: "A plan has ended.",
    Kind.FOLLOW_UP_SCHEDULED: "Your plan has a new date.",
    Kind.FOLLOW_UP_MISSED: "A planned date has passed.",
    Kind.STAFF_VERIFIED: "Your staff application has been approved.",
    Kind.STAFF_REJECTED: "Your staff application has been reviewed.",
    Kind.STAFF_REVOKED: "Your staff access has changed.",
    Kind.POST_COMMENTED: "Your post has a new comment.",
    Kind.POST_RESTORED: "Your post is now visible.",
    Kind.POST_REMOVED: "Your post has been reviewed.",
    Kind.ORDER_CONFIRMED: "Your order is confirmed and ready for payment.",
    Kind.ORDER_PAID: "We have received your payment.",
    Kind.ORDER_SHIPPED: "Your order is on its way.",
    Kind.ORDER_COMPLETED: "Your order is complete.",
    Kind.ORDER_CANCELLED: "Your order has been cancelled.",
    Kind.MEMBERSHIP_ACTIVATED: "Your membership is now active.",
}

CHINESE_TEXTS: dict[str, str] = {
    Kind.CONSULTATION_ASSIGNED: "你的提问已被受理。",
    Kind.CONSULTATION_MESSAGE: "你有一条新消息。",
    Kind.CONSULTATION_CLOSED: "有一个对话已结束。",
    Kind.CONSULTATION_ESCALATED: "有一条提问已等待超过 24 小时。",
    Kind.CARE_PLAN_STARTED: "你的计划已开始。",
    Kind.CARE_PLAN_ENDED: "有一项计划已结束。",
    Kind.FOLLOW_UP_SCHEDULED: "你的计划有新的日程。",
    Kind.FOLLOW_UP_MISSED: "有一项日程已过期。",
    Kind.STAFF_VERIFIED: "你的认证申请已通过。",
    Kind.STAFF_REJECTED: "你的认证申请已有审核结果。",
    Kind.STAFF_REVOKED: "你的认证状态有变更。",
    Kind.POST_COMMENTED: "你的帖子有新评论。",
    Kind.POST_RESTORED: "你的帖子已公开显示。",
    Kind.POST_REMOVED: "你的帖子已有审核结果。",
    Kind.ORDER_CONFIRMED: "你的订单已确认，请付款。",
    Kind.ORDER_PAID: "我们已收到你的付款。",
    Kind.ORDER_SHIPPED: "你的订单已发货。",
    Kind.ORDER_COMPLETED: "你的订单已完成。",
    Kind.ORDER_CANCELLED: "你的订单已取消。",
    Kind.MEMBERSHIP_ACTIVATED: "你的会员已开通。",
}

PUSH_TEXTS: dict[str, dict[str, str]] = {
    User.Language.ENGLISH: ENGLISH_TEXTS,
    User.Language.CHINESE: CHINESE_TEXTS,
}
