.notification-banner {
  position: fixed;
  z-index: 10000;
  top: 50px;
  right: 8px;
  left: 8px;
  overflow: hidden;
  border-radius: 20px;
  background: #2b2e33;
  box-shadow: 0 8px 28px rgb(0 0 0 / 30%);
  color: #f4f5f6;
  font: 14px/19px PretendardStd-Regular;
}

.notification-banner button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.notification-content {
  display: grid;
  gap: 2px;
  width: 100%;
  padding: 12px 44px 12px 16px;
  text-align: left;
  white-space: pre-line;
}

.notification-content small {
  color: #c3c8cf;
}

.notification-content strong,
.notification-actions {
  font: 15px/20px PretendardStd-SemiBold;
}

.notification-dismiss {
  position: absolute;
  top: 0;
  right: 0;
  width: 44px;
  height: 44px;
}

.notification-actions {
  display: flex;
  border-top: 1px solid #474c54;
  color: #4fd1c7;
}

.notification-actions button {
  flex: 1;
  height: 44px;
}
