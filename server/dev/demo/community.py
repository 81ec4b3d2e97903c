from dev.demo.accounts import DemoAccounts


def create_demo_posts(accounts: DemoAccounts) -> None:
    pass
