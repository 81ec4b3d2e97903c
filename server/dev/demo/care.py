from dev.demo.accounts import DemoAccounts


def create_demo_care_plans(accounts: DemoAccounts) -> None:
    pass
