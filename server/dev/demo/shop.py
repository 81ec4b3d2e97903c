from dev.demo.accounts import DemoAccounts


def create_demo_shop(accounts: DemoAccounts) -> None:
    pass
